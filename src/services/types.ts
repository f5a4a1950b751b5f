import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface AppConfig {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  /** Identifies the API schemas that the app was built against. */
  apiSchemaHash: string;
  appVersion: string;
  platform: 'ios' | 'android';
}

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Holds one secret string in the device's secure storage. */
export interface Keychain {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  kind: 'order' | 'arrival' | 'message';
  title: string;
  body: string;
  orderId: string;
  /** Displays it without the chime, in the background too. */
  isSilent?: boolean;
}

export type NotificationTarget = Pick<LocalNotification, 'kind' | 'orderId'>;

export interface PushService {
  /** Prepares the device to display notifications for the device `token`. */
  register(token: string): Promise<void>;
  /** Reports each arrival notification that is delivered to the device. */
  onArrival(handler: (orderId: string) => void): Unsubscribe;
  showLocal(notification: LocalNotification): Promise<void>;
  cancelLocal(notificationId: string): Promise<void>;
  /** Reports each pressed notification, including one that launched the app. */
  onPress(handler: (target: NotificationTarget) => void): Unsubscribe;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Keeps the process running in the background. It has no effect on iOS. */
export interface ForegroundService {
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface Sound {
  playChime(): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** A photo on the device. It is serialisable, so a draft can store it. */
export interface LocalPhoto {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Photos {
  /** Resolves to an empty array when the user cancels. */
  pickFromLibrary(selectionLimit: number): Promise<LocalPhoto[]>;
  appendToForm(
    form: FormData,
    fieldName: string,
    photo: LocalPhoto,
  ): Promise<void>;
}

export interface CameraViewHandle {
  capturePhoto(): Promise<LocalPhoto>;
}

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  style: StyleProp<ViewStyle>;
  /** Called when the device has no camera or the camera session fails. */
  onError(error: Error): void;
}

export interface Camera {
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  CameraView: ComponentType<CameraViewProps>;
}

export interface TimePickerProps {
  value: Date;
  /** Offset of the displayed time from UTC, whatever the device's time zone. */
  utcOffsetMinutes: number;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: Date): void;
}

export interface MapViewProps {
  lat: number;
  lng: number;
  colorScheme: 'light' | 'dark';
  style: StyleProp<ViewStyle>;
}

export interface WebViewProps {
  url: string;
  /** Navigation to a URL with this prefix is blocked and calls `onReturn`. */
  returnUrl: string;
  onReturn(url: string): void;
  onLoad(): void;
  onError(): void;
}

/** Each method opens the system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareLink(link: { url: string; message: string }): Promise<void>;
  /** Renders `html` to A4 pages. `fileName` has no extension. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** `fileName` has no extension. */
  shareCsv(document: { fileName: string; content: string }): Promise<void>;
}

/** Everything device-specific. An entry point passes it to `App`. */
export interface Services {
  config: AppConfig;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: NetworkStatus;
  push: PushService;
  foregroundService: ForegroundService;
  sound: Sound;
  keepAwake: KeepAwake;
  photos: Photos;
  camera: Camera;
  sharing: Sharing;
  TimePicker: ComponentType<TimePickerProps>;
  /** Null when the build has no map access token. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
}
