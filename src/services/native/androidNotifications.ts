import {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from '@notifee/react-native';
import { lightTheme } from '@app/theme';

// Android fixes a channel's sound and importance at creation, so changing
// either needs a new `id`. Users see `name` and `description` in Settings.
export const channels = {
  orders: {
    id: 'orders',
    name: 'Orders and arrivals',
    description: 'A new order, or a customer or rider at the door.',
    importance: AndroidImportance.HIGH,
    sound: 'chime',
    vibrationPattern: [100, 400, 200, 400],
  },
  messages: {
    id: 'messages',
    name: 'Messages',
    description: 'Chat from customers and riders.',
    importance: AndroidImportance.HIGH,
    sound: 'chime',
  },
  silent: {
    id: 'silent',
    name: 'Quiet alerts',
    description: 'Alerts while the app is open, or with its sound turned off.',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  takingOrders: {
    id: 'taking-orders',
    name: 'Taking orders',
    description: 'Shows while Nowtleft is listening for orders.',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, AndroidChannel>;

export function createAndroidOptions(
  channel: AndroidChannel,
): NotificationAndroid {
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: lightTheme.colors.brand,
    // Without an action, a press does not open the app.
    pressAction: { id: 'default' },
    // Android 7 has no channels and reads these from the notification.
    importance: channel.importance,
    ...(channel.sound && { sound: channel.sound }),
  };
}

/** Notifee renders an Android notification's title and body as HTML. */
export function escapeNotificationText(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
