import type {
  NotificationTarget,
  PushService,
  Unsubscribe,
} from '@services/types';

import { records, requestPermission, settings } from './state';

const arrivalHandlers = new Set<(orderId: string) => void>();
const pressHandlers = new Set<(target: NotificationTarget) => void>();

function addHandler<T>(handlers: Set<T>, handler: T): Unsubscribe {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

export function fireArrival(orderId: string): void {
  arrivalHandlers.forEach(handler => handler(orderId));
}

export function pressNotification(target: NotificationTarget): void {
  pressHandlers.forEach(handler => handler(target));
}

export const push: PushService = {
  async register(token) {
    records.deviceToken = token;
  },
  onArrival: handler => addHandler(arrivalHandlers, handler),
  onPress(handler) {
    const target = settings.launchNotification;
    settings.launchNotification = null;
    if (target) {
      handler(target);
    }
    return addHandler(pressHandlers, handler);
  },
  async showLocal(notification) {
    if (settings.notificationPermission === 'granted') {
      records.notifications.push(notification);
      // A phone reports the delivery of the app's own notifications too.
      if (notification.kind === 'arrival') {
        fireArrival(notification.orderId);
      }
    }
  },
  async cancelLocal(notificationId) {
    records.cancelledNotificationIds.push(notificationId);
  },
  getPermissionStatus: async () => settings.notificationPermission,
  requestPermission: () => requestPermission('notificationPermission'),
  async openSettings() {
    records.settingsOpenCount += 1;
  },
};
