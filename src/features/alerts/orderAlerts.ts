import type { Order } from '@api/endpoints/orders';
import type { Vendor } from '@api/endpoints/vendor';
import { getUrgency, isOrderOpen } from '@features/orders/orderStatus';
import type { LocalNotification } from '@services/types';

type AlertKind = LocalNotification['kind'];

export interface OrderAlert {
  /** Identifies the event, whichever way it reached the phone. */
  key: string;
  kind: AlertKind;
  occurredAt: string;
  order: Order;
}

/** Most urgent first. */
export const ALERT_KINDS: AlertKind[] = ['arrival', 'order', 'message'];

const VENDOR_SWITCHES = {
  arrival: 'notifyArrivals',
  order: 'notifyNewOrders',
  message: 'notifyMessages',
} as const;

/** The events of `order` that the server has not recorded as seen or read. */
export function getOrderAlerts(order: Order, now: Date): OrderAlert[] {
  const { id, arrivedAt, createdAt, lastIncomingMessage } = order;
  const isActionable =
    isOrderOpen(order) && getUrgency(order, now) !== 'expired';
  const alerts: OrderAlert[] = [];

  function addAlert(kind: AlertKind, eventId: string, occurredAt: string) {
    alerts.push({ key: `${kind}:${eventId}`, kind, occurredAt, order });
  }

  if (isActionable && order.isPlacementUnseen) {
    addAlert('order', id, createdAt);
  }
  if (isActionable && order.isArrivalUnseen && arrivedAt) {
    // A replacement rider is another arrival for the same order.
    addAlert('arrival', `${id}:${arrivedAt}`, arrivedAt);
  }
  if (order.unreadMessageCount > 0 && lastIncomingMessage) {
    addAlert('message', lastIncomingMessage.id, lastIncomingMessage.sentAt);
  }
  return alerts;
}

/** A new order or an arrival repeats, and is reported to the server once seen. */
export function isRepeating({ kind }: OrderAlert): boolean {
  return kind !== 'message';
}

function compareUrgency(first: OrderAlert, second: OrderAlert): number {
  return (
    ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind) ||
    Date.parse(second.occurredAt) - Date.parse(first.occurredAt)
  );
}

/**
 * The `alerts` that `vendor` has switched on, most urgent and then latest
 * first. An arrival replaces the new-order alert of the same order.
 */
export function selectEnabledAlerts(
  alerts: OrderAlert[],
  vendor: Vendor,
): OrderAlert[] {
  const enabledAlerts = alerts.filter(
    ({ kind }) => vendor[VENDOR_SWITCHES[kind]],
  );
  const arrivedOrderIds = new Set(
    enabledAlerts
      .filter(({ kind }) => kind === 'arrival')
      .map(({ order }) => order.id),
  );
  return enabledAlerts
    .filter(
      ({ kind, order }) => kind !== 'order' || !arrivedOrderIds.has(order.id),
    )
    .sort(compareUrgency);
}
