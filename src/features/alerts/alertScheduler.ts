import { QueryObserver } from '@tanstack/react-query';
import { fetchOrder } from '@api/endpoints/orders';
import { queryClient } from '@api/queryClient';
import { getSession } from '@api/session';
import { useQueueStore } from '@features/actionQueue/queueStore';
import { vendorQueryOptions } from '@features/auth/hooks/useVendor';
import { cacheOrder, currentOrdersOptions } from '@features/orders/orderCache';
import { getServices } from '@services/registry';
import type { Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { cancelObsoleteNotifications, signalAlert } from './alertOutput';
import {
  getCachedAlerts,
  isAlertSeen,
  recordAlerts,
  useActiveAlerts,
  useAlertHistory,
} from './alertStore';
import { isRepeating, selectEnabledAlerts } from './orderAlerts';
import type { OrderAlert } from './orderAlerts';

const REPEAT_INTERVAL_MS = 30 * SECOND_MS;
/** The chime's duration. Events within it are signalled together when it ends. */
const COOLDOWN_MS = 2 * SECOND_MS;

function setActiveAlerts(alerts: OrderAlert[]): void {
  cancelObsoleteNotifications(useActiveAlerts.getState(), alerts);
  useActiveAlerts.setState(alerts, true);
}

/** The phone also reports the app's own notifications, which need no request. */
function handlePushArrival(orderId: string): void {
  const isKnown = useActiveAlerts
    .getState()
    .some(({ kind, order }) => kind === 'arrival' && order.id === orderId);
  if (!isKnown) {
    // After a failure, the next poll finds the arrival.
    fetchOrder(orderId).then(cacheOrder, () => {});
  }
}

/**
 * Signals each event once, and repeats orders and arrivals until they are seen.
 * It observes the cached orders, which socket events, pushes and polls all update.
 */
export function startAlerts(): Unsubscribe {
  const vendorId = getSession()?.vendorId;
  let cooldownTimer: ReturnType<typeof setTimeout> | undefined;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;
  let isRepeatDue = false;

  function cancelRepeat(): void {
    clearTimeout(repeatTimer);
    repeatTimer = undefined;
    isRepeatDue = false;
  }

  function handleRepeatTimeout(): void {
    isRepeatDue = true;
    updateAlerts();
  }

  function handleCooldownTimeout(): void {
    cooldownTimer = undefined;
    updateAlerts();
  }

  function signalDueAlerts(alerts: OrderAlert[], hasSound: boolean): void {
    const { deliveredAt } = useAlertHistory.getState();
    const newAlerts = alerts.filter(({ key }) => !(key in deliveredAt));
    const repeatedAlerts = isRepeatDue ? alerts.filter(isRepeating) : [];
    const dueAlerts = [...new Set([...newAlerts, ...repeatedAlerts])];
    if (dueAlerts.length === 0) {
      return;
    }
    cooldownTimer = setTimeout(handleCooldownTimeout, COOLDOWN_MS);
    if (dueAlerts.some(isRepeating)) {
      cancelRepeat();
    }
    signalAlert(dueAlerts[0], dueAlerts.slice(1), hasSound);
    recordAlerts('deliveredAt', newAlerts);
  }

  function updateAlerts(): void {
    const vendor = queryClient.getQueryData(vendorQueryOptions.queryKey);
    // Signing out resets the history before it stops this task.
    if (!vendor || getSession()?.vendorId !== vendorId) {
      return;
    }
    const alerts = selectEnabledAlerts(
      getCachedAlerts().filter(alert => !isAlertSeen(alert)),
      vendor,
    );
    setActiveAlerts(alerts);
    if (cooldownTimer === undefined) {
      signalDueAlerts(alerts, vendor.notifySound);
    }
    if (alerts.some(isRepeating)) {
      repeatTimer ??= setTimeout(handleRepeatTimeout, REPEAT_INTERVAL_MS);
    } else {
      cancelRepeat();
    }
  }

  const subscriptions = [
    new QueryObserver(queryClient, currentOrdersOptions).subscribe(
      updateAlerts,
    ),
    new QueryObserver(queryClient, vendorQueryOptions).subscribe(updateAlerts),
    useQueueStore.subscribe(updateAlerts),
    useAlertHistory.subscribe(updateAlerts),
    getServices().push.onArrival(handlePushArrival),
  ];
  updateAlerts();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(cooldownTimer);
    cancelRepeat();
    setActiveAlerts([]);
  };
}
