import type { PermissionStatus } from '@services/types';

import { version } from '../../package.json';
import type { StandInRecords, StandInSettings } from './types';

export const settings: StandInSettings = {
  apiUrl: 'http://localhost:8000',
  appVersion: version,
  platform: 'android',
  hasMap: true,
  hasCamera: true,
  cameraPermission: 'undetermined',
  notificationPermission: 'granted',
  permissionPromptAnswer: 'granted',
  launchNotification: null,
  ...window.initialStandInSettings,
};

export const records: StandInRecords = {
  deviceToken: null,
  notifications: [],
  cancelledNotificationIds: [],
  settingsOpenCount: 0,
  chimeCount: 0,
  isScreenKeptAwake: false,
  isForegroundServiceRunning: false,
  shares: [],
};

export async function requestPermission(
  name: 'cameraPermission' | 'notificationPermission',
): Promise<PermissionStatus> {
  if (settings[name] === 'undetermined') {
    settings[name] = settings.permissionPromptAnswer;
  }
  return settings[name];
}
