import { useConnectionStatus } from '@api/connectionStatus';
import { useSessionTask } from '@api/sessionTask';
import { useQueueStore } from '../queueStore';
import type { QueuedAction, RefusedAction } from '../queueStore';
import { startReplay, useReplayStore } from '../replay';

/** Sends queued actions until sign-out. */
export function useActionReplay(): void {
  useSessionTask(startReplay);
}

export function usePendingActions(): QueuedAction[] {
  return useQueueStore(state => state.pendingActions);
}

export function useRefusedActions(): RefusedAction[] {
  return useQueueStore(state => state.refusedActions);
}

/** True when a pending action has to wait, rather than being on its way. */
export function useIsQueueDelayed(): boolean {
  const hasFailed = useReplayStore(state => state.failureCount > 0);
  return useConnectionStatus() !== 'connected' || hasFailed;
}
