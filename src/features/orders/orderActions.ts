import type { Order } from '@api/endpoints/orders';
import { enqueueAction } from '@features/actionQueue/queueStore';
import { formatOrderLabel } from './orderText';

function getActionTarget(order: Order) {
  return { orderId: order.id, orderLabel: formatOrderLabel(order) };
}

export function markOrderReady(order: Order): void {
  enqueueAction({ type: 'ready', ...getActionTarget(order) });
}

/** A collection needs `pickupCode`, which the caller has checked. */
export function markOrderCollected(order: Order, pickupCode?: string): void {
  enqueueAction({ type: 'collected', pickupCode, ...getActionTarget(order) });
}

export function sendOrderMessage(order: Order, body: string): void {
  enqueueAction({ type: 'chat', body, ...getActionTarget(order) });
}
