import type { Order } from '@api/endpoints/orders';
import { MINUTE_MS, SECOND_MS } from '@utils/time';

const DUE_SOON_MS = 10 * MINUTE_MS;
/** How often a screen reads the time that it passes to `getUrgency`. */
export const URGENCY_INTERVAL_MS = 10 * SECOND_MS;

/** `expired` is past the no-show deadline, before the server has said so. */
type Urgency = 'normal' | 'dueSoon' | 'overdue' | 'expired';

export type MainAction = 'ready' | 'collected';

export function isOrderOpen({ status }: Order): boolean {
  return status === 'placed' || status === 'ready';
}

export function getUrgency(order: Order, now: Date): Urgency {
  if (!isOrderOpen(order)) {
    return 'normal';
  }
  if (now.getTime() >= Date.parse(order.noShowDeadline)) {
    return 'expired';
  }
  const remainingMs = Date.parse(order.collectBy) - now.getTime();
  if (remainingMs <= 0) {
    return 'overdue';
  }
  return remainingMs <= DUE_SOON_MS ? 'dueSoon' : 'normal';
}

/** The server refuses every action on an expired order, so none is offered. */
export function getAllowedActions(
  order: Order,
  now: Date,
): Order['allowedActions'] {
  return getUrgency(order, now) === 'expired' ? [] : order.allowedActions;
}

export function getMainAction(order: Order, now: Date): MainAction | undefined {
  return getAllowedActions(order, now).find(action => action !== 'cancel');
}
