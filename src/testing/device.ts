import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { NativeEventSubscription } from 'react-native';

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also notifies the listeners that have not been removed. */
export function setAppState(appState: 'active' | 'background'): void {
  AppState.currentState = appState;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], index) => {
    const { remove } = results[index].value as NativeEventSubscription;
    if (jest.mocked(remove).mock.calls.length === 0) {
      act(() => listener(appState));
    }
  });
}
