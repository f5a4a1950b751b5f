import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '@services/types';

/** iOS's `inactive` state, as under Control Centre, counts as the foreground. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
