import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';

import type { components } from '@api/schema';

import {
  REQUEST_TIMEOUT_MS,
  attemptRequest,
  isTransientStatus,
} from './requests';

type Order = components['schemas']['Order'];

export const POLL_INTERVAL_MS = 10_000;
const PROBE_INTERVAL_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const TAP_TYPES = ['ready', 'chat', 'collected'] as const;

interface Tap {
  type: (typeof TAP_TYPES)[number];
  order: Order;
  occurredAt: string;
}

export interface Delivery {
  time: number;
  source: 'event' | 'refetch';
}

/**
 * Synchronises as the app does, with its intervals: socket events, a refetch on connect, a poll,
 * a probe after a failure, and one FIFO queue of taps. It makes TAP_TYPES on every order.
 */
export class VendorClient {
  readonly deliveries = new Map<string, Delivery>();
  readonly pendingTaps: Tap[] = [];
  readonly refusedTaps: Tap[] = [];
  private readonly socket: Socket;
  private readonly timers: NodeJS.Timeout[];
  private retryTimer?: NodeJS.Timeout;
  private failureCount = 0;
  private isSending = false;
  private isFetching = false;
  private hasFetchFailed = false;

  constructor(private readonly apiUrl: string, private readonly token: string) {
    this.socket = io(apiUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      timeout: REQUEST_TIMEOUT_MS,
      reconnectionDelay: MIN_RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    this.socket.on('order:new', order => this.receiveOrder(order, 'event'));
    this.socket.on('connect', () => {
      this.fetchOrders();
      this.sendTaps();
    });
    this.timers = [
      setInterval(() => this.fetchOrders(), POLL_INTERVAL_MS),
      setInterval(
        () => this.hasFetchFailed && this.fetchOrders(),
        PROBE_INTERVAL_MS,
      ),
      // Socket.IO does not retry after the server refuses a connection.
      setInterval(
        () => this.socket.active || this.socket.connect(),
        MAX_RECONNECT_DELAY_MS,
      ),
    ];
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  stop(): void {
    this.timers.forEach(clearInterval);
    clearTimeout(this.retryTimer);
    this.pendingTaps.length = 0;
    this.socket.close();
  }

  private request(path: string, body?: object) {
    const headers = { Authorization: `Bearer ${this.token}` };
    return attemptRequest(this.apiUrl + path, headers, body);
  }

  /** Like the app, it shows nothing of a refetch until every page has arrived. */
  private async fetchOrders(): Promise<void> {
    if (this.isFetching) {
      return;
    }
    this.isFetching = true;
    const orders: Order[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const result = await this.request(
        `/orders?${new URLSearchParams({ cursor })}`,
      );
      this.hasFetchFailed = !result;
      orders.push(...(result?.body.items ?? []));
      cursor = result?.body.nextCursor ?? null;
    }
    this.isFetching = false;
    if (!this.hasFetchFailed) {
      orders.forEach(order => this.receiveOrder(order, 'refetch'));
      this.sendTaps();
    }
  }

  private receiveOrder(order: Order, source: Delivery['source']): void {
    if (!this.deliveries.has(order.id)) {
      this.deliveries.set(order.id, { time: Date.now(), source });
      const occurredAt = new Date().toISOString();
      this.pendingTaps.push(
        ...TAP_TYPES.map(type => ({ type, order, occurredAt })),
      );
      this.sendTaps();
    }
  }

  private async sendTaps(): Promise<void> {
    if (this.isSending) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    while (this.pendingTaps.length > 0) {
      const status = await this.sendTap(this.pendingTaps[0]);
      if (status === undefined || isTransientStatus(status)) {
        const delayMs = Math.min(
          MIN_RETRY_DELAY_MS * 2 ** this.failureCount++,
          MAX_RETRY_DELAY_MS,
        );
        this.retryTimer = setTimeout(() => this.sendTaps(), delayMs);
        break;
      }
      this.failureCount = 0;
      const tap = this.pendingTaps.shift()!;
      if (status !== 200) {
        this.refusedTaps.push(tap);
      }
    }
    this.isSending = false;
  }

  /** Resolves to the status, or to undefined when there was no response. */
  private async sendTap({
    type,
    order,
    occurredAt,
  }: Tap): Promise<number | undefined> {
    if (type !== 'chat') {
      const pickupCode = type === 'collected' ? order.pickupCode : undefined;
      const result = await this.request(`/orders/${order.id}/${type}`, {
        occurredAt,
        pickupCode,
      });
      return result?.status;
    }
    if (!this.socket.connected) {
      return undefined;
    }
    const message = {
      orderId: order.id,
      clientId: order.id,
      body: 'Ready!',
      occurredAt,
    };
    return this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck('chat:send', message)
      .then(
        acknowledgement => (acknowledgement.ok ? 200 : acknowledgement.status),
        () => undefined,
      );
  }
}
