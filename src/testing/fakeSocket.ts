import { jest } from '@jest/globals';
import type { VendorEventName, VendorEvents } from '@api/socket';

type Listener = (...args: unknown[]) => void;

interface SocketOptions {
  auth(sendAuth: (auth: { token: string }) => void): void;
}

/** Replaces the socket.io client. Tests play the server's side of it. */
class FakeSocket {
  connected = false;
  active = false;
  handshakeTokens: string[] = [];
  /** The mock behind `emitSocketEvent`. Its result is the acknowledgement. */
  emitWithAck = jest.fn<(name: string, payload: object) => Promise<unknown>>();

  private options?: SocketOptions;
  private listeners = new Map<string, Listener>();
  private eventListener?: Listener;

  open(options: SocketOptions): this {
    this.options = options;
    return this.connect();
  }

  on(name: string, listener: Listener): void {
    this.listeners.set(name, listener);
  }

  onAny(listener: Listener): void {
    this.eventListener = listener;
  }

  timeout(): this {
    return this;
  }

  connect(): this {
    this.active = true;
    this.options?.auth(({ token }) => this.handshakeTokens.push(token));
    return this;
  }

  disconnect(): this {
    this.connected = false;
    this.active = false;
    return this;
  }

  acceptHandshake(): void {
    this.connected = true;
    this.listeners.get('connect')?.();
  }

  refuseHandshake(message: string): void {
    this.disconnect();
    this.listeners.get('connect_error')?.(new Error(message));
  }

  /** A transport failure, which socket.io retries by itself. */
  failHandshake(): void {
    this.connected = false;
    this.listeners.get('connect_error')?.(new Error('websocket error'));
  }

  disconnectFromServer(): void {
    this.disconnect();
    this.listeners.get('disconnect')?.('io server disconnect');
  }

  emitFromServer<Name extends VendorEventName>(
    name: Name,
    payload: VendorEvents[Name],
  ): void {
    this.eventListener?.(name, payload);
  }

  reset(): void {
    this.handshakeTokens = [];
    this.emitWithAck.mockReset();
  }
}

export const fakeSocket = new FakeSocket();
