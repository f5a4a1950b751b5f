import type {
  AppConfig,
  LocalNotification,
  NotificationTarget,
  PermissionStatus,
} from '@services/types';

/** The state of the emulated device. */
export interface StandInSettings extends Omit<AppConfig, 'apiSchemaHash'> {
  hasMap: boolean;
  /** When false, the camera view reports an error instead of a picture. */
  hasCamera: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer when the app requests an undetermined permission. */
  permissionPromptAnswer: 'granted' | 'denied';
  /** The notification whose press launches the app. */
  launchNotification: NotificationTarget | null;
}

export type Share =
  | { kind: 'link'; url: string; message: string }
  | { kind: 'pdf'; fileName: string; html: string }
  | { kind: 'csv'; fileName: string; content: string };

/** What the app asked of the device since the page loaded. */
export interface StandInRecords {
  deviceToken: string | null;
  notifications: LocalNotification[];
  cancelledNotificationIds: string[];
  settingsOpenCount: number;
  chimeCount: number;
  isScreenKeptAwake: boolean;
  isForegroundServiceRunning: boolean;
  shares: Share[];
}

export interface StandIns {
  settings: StandInSettings;
  records: StandInRecords;
  fireArrival(orderId: string): void;
  pressNotification(target: NotificationTarget): void;
  setFontScale(scale: number): void;
}

declare global {
  interface Window {
    standIns: StandIns;
    /** Overrides the default settings. Set it before the bundle runs. */
    initialStandInSettings?: Partial<StandInSettings>;
  }
}
