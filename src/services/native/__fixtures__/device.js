/* eslint-env jest */

export function setAppState(state) {
  const { AppState } = require('react-native');
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(state);
  }
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/**
 * Loads Notifee's real JavaScript for `platform`, so that its validation runs,
 * over a mock of its native module. Modules required afterwards share it.
 */
export function loadNotifee(platform, apiLevel = 36) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, {
    OS: { value: platform },
    Version: { value: apiLevel },
  });
  setAppState('active');
  const nativeModule = {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(async () => {}),
    requestPermission: jest.fn(async () => ({})),
    stopForegroundService: jest.fn(async () => {}),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  return { notifee: require('@notifee/react-native').default, nativeModule };
}
