import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  KeyValueStorage,
  LocalNotification,
  PermissionStatus,
  PushService,
} from '../types';
import {
  channels,
  createAndroidOptions,
  escapeNotificationText,
} from './androidNotifications';
import { isAppInForeground } from '@utils/appState';
import { CHIME_FILE_NAME } from './chime';
import { listenToNotificationEvents } from './notificationEvents';

const PERMISSION_REQUESTED_KEY = 'native.notificationPermissionRequested.v1';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

// On both platforms a notification is silent in the foreground, where the app
// shows its own banner and plays the chime itself.

function createAndroidNotification(alert: LocalNotification): Notification {
  const audibleChannel =
    alert.kind === 'message' ? channels.messages : channels.orders;
  const channel =
    alert.isSilent || isAppInForeground() ? channels.silent : audibleChannel;
  const body = escapeNotificationText(alert.body);
  return {
    title: escapeNotificationText(alert.title),
    body,
    android: {
      ...createAndroidOptions(channel),
      showTimestamp: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

function createIosNotification(alert: LocalNotification): Notification {
  return {
    title: alert.title,
    body: alert.body,
    ios: {
      ...(!alert.isSilent && { sound: CHIME_FILE_NAME }),
      threadId: alert.orderId,
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  };
}

export function createPushService(storage: KeyValueStorage): PushService {
  const events = listenToNotificationEvents();

  // Creating an existing channel has no effect, and iOS has no channels.
  function createChannels(): Promise<void> {
    return notifee.createChannels(Object.values(channels));
  }

  async function showLocal(alert: LocalNotification): Promise<void> {
    await createChannels();
    events.resetPress(alert.id);
    await notifee.displayNotification({
      id: alert.id,
      data: { kind: alert.kind, orderId: alert.orderId },
      ...(Platform.OS === 'android'
        ? createAndroidNotification(alert)
        : createIosNotification(alert)),
    });
  }

  // Android reports DENIED before the first prompt too.
  function isAndroidPromptPending(): boolean {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT &&
      storage.getItem(PERMISSION_REQUESTED_KEY) === null
    );
  }

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return isAndroidPromptPending() ? 'undetermined' : 'denied';
    }
    const isBlocked = await notifee.isChannelBlocked(channels.orders.id);
    return isBlocked ? 'denied' : 'granted';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    await notifee.requestPermission();
    storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermissionStatus();
  }

  return {
    // Notifications are local, so no remote service needs the token.
    register: createChannels,
    onArrival: events.onArrival,
    onPress: events.onPress,
    showLocal,
    cancelLocal: notificationId => notifee.cancelNotification(notificationId),
    getPermissionStatus,
    requestPermission,
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
  };
}
