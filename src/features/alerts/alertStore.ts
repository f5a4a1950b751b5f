import { create } from 'zustand';
import { queryClient } from '@api/queryClient';
import { getServerNow } from '@api/serverClock';
import { createVendorStore } from '@api/vendorStore';
import { useQueueStore } from '@features/actionQueue/queueStore';
import { currentOrdersOptions } from '@features/orders/orderCache';
import { applyPendingActions } from '@features/orders/pendingOrders';
import { DAY_MS } from '@utils/time';
import { getOrderAlerts, isRepeating } from './orderAlerts';
import type { OrderAlert } from './orderAlerts';

/** Longer than an event can alert: a chat closes a day after its order ends. */
const RECORD_RETENTION_MS = 3 * DAY_MS;

/** Maps an alert's key to when it was recorded, in epoch milliseconds. */
type AlertRecords = Record<string, number>;

interface AlertHistory {
  deliveredAt: AlertRecords;
  seenAt: AlertRecords;
}

/** Changing the stored types requires a new `version` and a `migrate`. */
export const useAlertHistory = createVendorStore<AlertHistory>({
  name: 'alert-history',
  version: 1,
  initialState: { deliveredAt: {}, seenAt: {} },
});

/** The alerts to display, most urgent first. `startAlerts` keeps it current. */
export const useActiveAlerts = create<OrderAlert[]>(() => []);

export function recordAlerts(
  field: keyof AlertHistory,
  alerts: OrderAlert[],
): void {
  if (alerts.length === 0) {
    return;
  }
  const nowMs = getServerNow().getTime();
  const retainedRecords = Object.entries(
    useAlertHistory.getState()[field],
  ).filter(([, recordedAt]) => nowMs - recordedAt < RECORD_RETENTION_MS);
  useAlertHistory.setState({
    [field]: Object.fromEntries([
      ...retainedRecords,
      ...alerts.map(({ key }) => [key, nowMs]),
    ]),
  });
}

/** Every alert of the cached orders, including those seen only on this phone. */
export function getCachedAlerts(): OrderAlert[] {
  const orders = queryClient.getQueryData(currentOrdersOptions.queryKey) ?? [];
  const { pendingActions } = useQueueStore.getState();
  const now = getServerNow();
  return orders.flatMap(order =>
    getOrderAlerts(applyPendingActions(order, pendingActions), now),
  );
}

export function isAlertSeen({ key }: OrderAlert): boolean {
  return key in useAlertHistory.getState().seenAt;
}

/** Call only when a person has acted. Seeing an arrival covers its order too. */
export function markAlertsSeen(alerts: OrderAlert[]): void {
  const orderIds = new Set(
    alerts.filter(isRepeating).map(({ order }) => order.id),
  );
  const placements = getCachedAlerts().filter(
    ({ kind, order }) => kind === 'order' && orderIds.has(order.id),
  );
  recordAlerts('seenAt', [...alerts, ...placements]);
}
