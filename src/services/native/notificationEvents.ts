import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTarget, PushService } from '../types';

interface NotificationEvents
  extends Pick<PushService, 'onArrival' | 'onPress'> {
  /** Allows another press of `notificationId`, which is about to be displayed. */
  resetPress(notificationId: string): void;
}

function parseTarget(notification?: Notification): NotificationTarget | null {
  const { kind, orderId } = notification?.data ?? {};
  const isAlert = kind === 'order' || kind === 'arrival' || kind === 'message';
  return isAlert && typeof orderId === 'string' ? { kind, orderId } : null;
}

/** Call once at start-up: Notifee drops an event that has no listener. */
export function listenToNotificationEvents(): NotificationEvents {
  const arrivalHandlers = new Set<(orderId: string) => void>();
  const pressHandlers = new Set<(target: NotificationTarget) => void>();
  let pendingTarget: NotificationTarget | null = null;
  let lastPressedId: string | undefined;
  // iOS reports the launching press as an ordinary event.
  let shouldReadInitialNotification = Platform.OS === 'android';

  function handlePress(notification?: Notification): void {
    const target = parseTarget(notification);
    // Android can report the launching press both as an event and as the
    // initial notification.
    if (!target || notification?.id === lastPressedId) {
      return;
    }
    lastPressedId = notification?.id;
    pendingTarget = pressHandlers.size === 0 ? target : null;
    pressHandlers.forEach(handler => handler(target));
  }

  function handleEvent({ type, detail }: Event): void {
    const target = parseTarget(detail.notification);
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    } else if (type === EventType.DELIVERED && target?.kind === 'arrival') {
      arrivalHandlers.forEach(handler => handler(target.orderId));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    onArrival(handler) {
      arrivalHandlers.add(handler);
      return () => arrivalHandlers.delete(handler);
    },

    onPress(handler) {
      pressHandlers.add(handler);
      if (pendingTarget) {
        const target = pendingTarget;
        pendingTarget = null;
        handler(target);
      }
      // This reads the activity's intent, and a headless start has no activity.
      if (shouldReadInitialNotification) {
        shouldReadInitialNotification = false;
        void notifee
          .getInitialNotification()
          .then(initial => handlePress(initial?.notification));
      }
      return () => pressHandlers.delete(handler);
    },

    resetPress(notificationId) {
      if (notificationId === lastPressedId) {
        lastPressedId = undefined;
      }
    },
  };
}
