import { useEffect, useRef } from 'react';
import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';
import { getServices } from '@services/registry';
import type { Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { useConnectionStore } from './connectionStatus';
import { createConnectionError } from './errors';
import { invalidateAllQueries } from './queryClient';
import { expireSession, getSession } from './session';
import type { Schemas } from './types';

export type VendorEvents = Required<Schemas['VendorEvents']>;
export type VendorEventName = keyof VendorEvents;

const SOCKET_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

const listeners = new Set<(name: string, payload: unknown) => void>();
let activeSocket: Socket | null = null;

/** Connects as the signed-in vendor and stays connected until stopped. */
export function startSocket(): Unsubscribe {
  let handshakeToken = '';
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let manualAttemptCount = 0;

  const socket = io(getServices().config.apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    timeout: SOCKET_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    // A callback, so that each handshake sends the most recent token.
    auth: sendAuth => {
      handshakeToken = getSession()?.token ?? '';
      sendAuth({ token: handshakeToken });
    },
  });
  activeSocket = socket;

  // Socket.IO does not retry after the server refuses or closes a connection.
  function scheduleManualReconnect(): void {
    if (activeSocket === socket && !socket.active) {
      const delayMs = Math.min(
        MIN_RECONNECT_DELAY_MS * 2 ** manualAttemptCount++,
        MAX_RECONNECT_DELAY_MS,
      );
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => {
        if (!socket.active) {
          socket.connect();
        }
      }, delayMs);
    }
  }

  socket.on('connect', () => {
    manualAttemptCount = 0;
    useConnectionStore.setState({ hasSocketFailed: false });
    // Events emitted while disconnected are not redelivered.
    invalidateAllQueries();
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') {
      expireSession(handshakeToken);
    } else {
      useConnectionStore.setState({ hasSocketFailed: true });
    }
    scheduleManualReconnect();
  });
  socket.on('disconnect', scheduleManualReconnect);
  socket.onAny((name: string, payload: unknown) => {
    listeners.forEach(listener => listener(name, payload));
  });

  return () => {
    activeSocket = null;
    clearTimeout(reconnectTimer);
    socket.disconnect();
    useConnectionStore.setState({ hasSocketFailed: false });
  };
}

/** Opens a new connection without waiting for the backoff delay. */
export function reconnectSocket(): void {
  activeSocket?.disconnect().connect();
}

export function isSocketConnected(): boolean {
  return activeSocket?.connected ?? false;
}

/**
 * Emits an event and resolves with its acknowledgement. Rejects with a
 * transient `ApiError` when disconnected or on timeout.
 */
export async function emitSocketEvent<Acknowledgement>(
  name: string,
  payload: object,
): Promise<Acknowledgement> {
  if (!activeSocket?.connected) {
    throw createConnectionError();
  }
  try {
    return await activeSocket
      .timeout(SOCKET_TIMEOUT_MS)
      .emitWithAck(name, payload);
  } catch {
    throw createConnectionError();
  }
}

export function subscribeToSocketEvent<Name extends VendorEventName>(
  name: Name,
  handler: (payload: VendorEvents[Name]) => void,
): Unsubscribe {
  function handleEvent(eventName: string, payload: unknown): void {
    if (eventName === name) {
      handler(payload as VendorEvents[Name]);
    }
  }
  listeners.add(handleEvent);
  return () => listeners.delete(handleEvent);
}

/** Calls the latest `handler` for each `name` event while mounted. */
export function useSocketEvent<Name extends VendorEventName>(
  name: Name,
  handler: (payload: VendorEvents[Name]) => void,
): void {
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(
    () => subscribeToSocketEvent(name, payload => handlerRef.current(payload)),
    [name],
  );
}
