import { useEffect } from 'react';
import type { Unsubscribe } from '@services/types';
import { getSession, subscribeToVendorId } from './session';

type SessionTask = () => Unsubscribe;

const runningTasks = new Map<SessionTask, Unsubscribe>();

subscribeToVendorId(() => {
  runningTasks.forEach(stopTask => stopTask());
  runningTasks.clear();
});

/**
 * Runs `startTask` from the first mount until sign-out. It outlives the
 * component, because Android unmounts the app when it is swiped away while the
 * foreground service keeps the process running.
 */
export function useSessionTask(startTask: SessionTask): void {
  useEffect(() => {
    if (getSession() && !runningTasks.has(startTask)) {
      runningTasks.set(startTask, startTask());
    }
  }, [startTask]);
}
