import { replaceEqualDeep } from '@tanstack/react-query';
import type { Order } from '@api/endpoints/orders';
import type { QueuedAction } from '@features/actionQueue/queueStore';

/** An order as it will be once the server has accepted its queued actions. */
export interface LocalOrder extends Order {
  hasPendingAction?: boolean;
}

/** The server counts an action as having seen every alert before it. */
function clearUnseenFlags(order: LocalOrder, occurredAt: string): LocalOrder {
  const hasArrivedSince =
    order.arrivedAt !== null &&
    Date.parse(order.arrivedAt) > Date.parse(occurredAt);
  return {
    ...order,
    isPlacementUnseen: false,
    isArrivalUnseen: order.isArrivalUnseen && hasArrivedSince,
  };
}

function applyReady(order: LocalOrder, occurredAt: string): LocalOrder {
  const readyOrder: LocalOrder = {
    ...clearUnseenFlags(order, occurredAt),
    readyAt: occurredAt,
    timeline: [...order.timeline, { type: 'ready', occurredAt }],
    hasPendingAction: true,
  };
  // A late replay makes a no-show paid, and does not reopen it.
  return order.status === 'no_show'
    ? { ...readyOrder, payableAt: order.noShowDeadline }
    : { ...readyOrder, status: 'ready', allowedActions: ['collected'] };
}

function applyCollected(order: LocalOrder, occurredAt: string): LocalOrder {
  return {
    ...clearUnseenFlags(order, occurredAt),
    status: 'collected',
    allowedActions: [],
    endedAt: occurredAt,
    payableAt: order.payableAt ?? occurredAt,
    timeline: [...order.timeline, { type: 'collected', occurredAt }],
    hasPendingAction: true,
  };
}

function applyAction(order: LocalOrder, action: QueuedAction): LocalOrder {
  if (order.status === 'collected' || order.status === 'cancelled') {
    return order;
  }
  if (action.type === 'collected') {
    return applyCollected(order, action.occurredAt);
  }
  return action.type === 'ready' && order.readyAt === null
    ? applyReady(order, action.occurredAt)
    : order;
}

/** The last result for each order, so that its memoised card does not render again. */
const lastResults = new WeakMap<Order, LocalOrder>();

/** Returns `order` itself when no action changes it. */
export function applyPendingActions(
  order: Order,
  actions: QueuedAction[],
): LocalOrder {
  const localOrder = actions
    .filter(action => action.orderId === order.id)
    .reduce(applyAction, order);
  if (localOrder === order) {
    return order;
  }
  const result = replaceEqualDeep(lastResults.get(order), localOrder);
  lastResults.set(order, result);
  return result;
}
