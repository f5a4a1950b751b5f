import { getConnectionStatus, useConnectionStore } from '@api/connectionStatus';
import { postOrdersSeen } from '@api/endpoints/orders';
import type { Unsubscribe } from '@services/types';
import { SECOND_MS } from '@utils/time';
import { getCachedAlerts, isAlertSeen, useAlertHistory } from './alertStore';
import { isRepeating } from './orderAlerts';
import type { OrderAlert } from './orderAlerts';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;
const MAX_BATCH_SIZE = 100;

function createSeenItem({ kind, order }: OrderAlert) {
  return {
    id: order.id,
    arrivedAt: kind === 'arrival' ? order.arrivedAt : null,
  };
}

/**
 * Tells the server what was seen on this phone, which stops the other phones and
 * the email. It needs no queue: a report is due while the cached order disagrees
 * with the persisted history.
 */
export function startSeenReports(): Unsubscribe {
  const reportedKeys = new Set<string>();

  function reportSeenAlerts(): void {
    if (getConnectionStatus() === 'offline') {
      return;
    }
    // The server keeps the last item of an order, and an arrival follows its placement.
    const alerts = getCachedAlerts()
      .filter(isRepeating)
      .filter(alert => isAlertSeen(alert) && !reportedKeys.has(alert.key))
      .slice(0, MAX_BATCH_SIZE);
    if (alerts.length > 0) {
      alerts.forEach(({ key }) => reportedKeys.add(key));
      postOrdersSeen(alerts.map(createSeenItem)).catch(() =>
        alerts.forEach(({ key }) => reportedKeys.delete(key)),
      );
    }
  }

  const retryTimer = setInterval(reportSeenAlerts, RETRY_INTERVAL_MS);
  const subscriptions = [
    useAlertHistory.subscribe(reportSeenAlerts),
    useConnectionStore.subscribe(reportSeenAlerts),
  ];
  reportSeenAlerts();

  return () => {
    clearInterval(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
