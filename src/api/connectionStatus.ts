import { create } from 'zustand';
import type { Unsubscribe } from '@services/types';

type ConnectionStatus = 'connected' | 'reconnecting' | 'offline';

interface ConnectionState {
  isNetworkOnline: boolean;
  /** False after the probe fails, until any request is answered. */
  isServerAvailable: boolean;
  /** True after a failed handshake, until one succeeds. */
  hasSocketFailed: boolean;
}

// Only a failure changes the status, so neither start-up nor an immediate
// reconnection displays the Offline bar.
export const useConnectionStore = create<ConnectionState>(() => ({
  isNetworkOnline: true,
  isServerAvailable: true,
  hasSocketFailed: false,
}));

function selectConnectionStatus(state: ConnectionState): ConnectionStatus {
  if (!state.isNetworkOnline || !state.isServerAvailable) {
    return 'offline';
  }
  return state.hasSocketFailed ? 'reconnecting' : 'connected';
}

export function getConnectionStatus(): ConnectionStatus {
  return selectConnectionStatus(useConnectionStore.getState());
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore(selectConnectionStatus);
}

/** Calls `listener` when the network, the server or the socket works again. */
export function subscribeToRecovery(listener: () => void): Unsubscribe {
  return useConnectionStore.subscribe((state, previous) => {
    if (
      (state.isNetworkOnline && !previous.isNetworkOnline) ||
      (state.isServerAvailable && !previous.isServerAvailable) ||
      (!state.hasSocketFailed && previous.hasSocketFailed)
    ) {
      listener();
    }
  });
}
