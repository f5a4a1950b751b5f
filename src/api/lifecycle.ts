import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { registerServices } from '@services/registry';
import type { Services, Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { probeServer } from './client';
import { useConnectionStore } from './connectionStatus';
import { queryClient } from './queryClient';
import { flushQueryCache } from './queryPersistence';
import { getSession, restoreSession, subscribeToVendorId } from './session';
import { isSocketConnected, reconnectSocket, startSocket } from './socket';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

let stopCurrentApi: Unsubscribe | undefined;

function watchNetwork({ network }: Services): Unsubscribe {
  return network.subscribe(isOnline => {
    const hasRecovered = isOnline && !onlineManager.isOnline();
    useConnectionStore.setState({ isNetworkOnline: isOnline });
    onlineManager.setOnline(isOnline);
    if (hasRecovered) {
      // A connection from before the outage can be dead and not yet timed out.
      reconnectSocket();
    }
  });
}

function watchAppState(): Unsubscribe {
  const subscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState !== 'background');
    if (appState === 'background') {
      // The system can suspend the process before the throttled write.
      flushQueryCache();
    } else if (appState === 'active' && !isSocketConnected()) {
      reconnectSocket();
    }
  });
  return () => subscription.remove();
}

/** Detects the end of a server outage during which the socket stayed open. */
function probeUnavailableServer(): void {
  const { isNetworkOnline, isServerAvailable } = useConnectionStore.getState();
  if (isNetworkOnline && !isServerAvailable) {
    probeServer();
  }
}

/** Refetches the failed queries, whichever request was the first to be answered. */
function watchServerRecovery(): Unsubscribe {
  return useConnectionStore.subscribe(({ isServerAvailable }, previous) => {
    if (isServerAvailable && !previous.isServerAvailable) {
      queryClient.invalidateQueries(
        { predicate: query => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }
  });
}

function watchSession(): Unsubscribe {
  let stopConnection: Unsubscribe | undefined;

  function updateConnection(): void {
    stopConnection?.();
    stopConnection = undefined;
    if (getSession()) {
      const stopSocket = startSocket();
      const probeTimer = setInterval(probeUnavailableServer, PROBE_INTERVAL_MS);
      stopConnection = () => {
        stopSocket();
        clearInterval(probeTimer);
      };
    }
  }

  const unsubscribe = subscribeToVendorId(updateConnection);
  return () => {
    unsubscribe();
    stopConnection?.();
  };
}

/**
 * Restores the session and keeps the socket connected while signed in. It runs
 * once per process: Android can unmount the app while the process continues.
 */
export async function startApi(services: Services): Promise<void> {
  if (stopCurrentApi) {
    return;
  }
  registerServices(services);
  const subscriptions = [
    watchNetwork(services),
    watchAppState(),
    watchServerRecovery(),
    watchSession(),
  ];
  stopCurrentApi = () => subscriptions.forEach(unsubscribe => unsubscribe());
  await restoreSession();
}

export function stopApi(): void {
  stopCurrentApi?.();
  stopCurrentApi = undefined;
}
