import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundService } from '../types';
import { channels, createAndroidOptions } from './androidNotifications';
import { isAppInForeground, subscribeToAppState } from '@utils/appState';

async function displayServiceNotification(): Promise<void> {
  await notifee.displayNotification({
    id: 'taking-orders',
    title: 'Taking orders',
    body: "We'll chime when an order comes in or someone arrives.",
    android: {
      ...createAndroidOptions(channels.takingOrders),
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      autoCancel: false,
      ongoing: true,
    },
  });
}

/** Call once at start-up, outside React, as Notifee requires. */
export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    return { start: async () => {}, stop: async () => {} };
  }

  let shouldRun = false;
  let isRunning = false;
  let lastTransition = Promise.resolve();

  async function applyRequestedState(): Promise<void> {
    // Android 12 and later refuse to start the service from the background.
    if (shouldRun && !isRunning && isAppInForeground()) {
      await notifee.createChannel(channels.takingOrders);
      await displayServiceNotification();
      isRunning = true;
    } else if (!shouldRun && isRunning) {
      await notifee.stopForegroundService();
      isRunning = false;
    }
  }

  // Transitions run in sequence, so that a stop cannot overtake a start.
  function requestState(isRequested: boolean): Promise<void> {
    shouldRun = isRequested;
    lastTransition = lastTransition.then(
      applyRequestedState,
      applyRequestedState,
    );
    return lastTransition;
  }

  // The pending task keeps JavaScript timers running in the background.
  notifee.registerForegroundService(() => new Promise(() => {}));
  subscribeToAppState(() => requestState(shouldRun));

  return { start: () => requestState(true), stop: () => requestState(false) };
}
