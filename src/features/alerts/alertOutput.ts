import { AccessibilityInfo, Vibration } from 'react-native';
import { getServices } from '@services/registry';
import { isAppInForeground } from '@utils/appState';
import { formatAlert, formatOtherAlerts } from './alertText';
import type { OrderAlert } from './orderAlerts';

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

function getNotificationId({ kind, order }: OrderAlert): string {
  return `${kind}:${order.id}`;
}

/** Signals `alert` with one chime and one notification, which counts `otherAlerts`. */
export function signalAlert(
  alert: OrderAlert,
  otherAlerts: OrderAlert[],
  hasSound: boolean,
): void {
  const { push, sound } = getServices();
  const { title, body } = formatAlert(alert);
  const fullBody = [body, formatOtherAlerts(otherAlerts)]
    .filter(Boolean)
    .join('\n');

  // In the background, the notification makes the sound and the vibration.
  if (isAppInForeground()) {
    if (hasSound) {
      sound.playChime();
    }
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    AccessibilityInfo.announceForAccessibility(`${title}. ${fullBody}`);
  }
  push.showLocal({
    id: getNotificationId(alert),
    kind: alert.kind,
    orderId: alert.order.id,
    title,
    body: fullBody,
    isSilent: !hasSound,
  });
}

/** Removes the notifications of `previousAlerts` that are not in `alerts`. */
export function cancelObsoleteNotifications(
  previousAlerts: OrderAlert[],
  alerts: OrderAlert[],
): void {
  const activeIds = new Set(alerts.map(getNotificationId));
  previousAlerts
    .map(getNotificationId)
    .filter(notificationId => !activeIds.has(notificationId))
    .forEach(notificationId => getServices().push.cancelLocal(notificationId));
}
