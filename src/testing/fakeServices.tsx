import { jest } from '@jest/globals';
import { View } from 'react-native';
import type {
  KeyValueStorage,
  Keychain,
  NetworkStatus,
  Services,
} from '@services/types';

interface FakeNetwork extends NetworkStatus {
  setOnline(isOnline: boolean): void;
}

export interface FakeServices extends Services {
  network: FakeNetwork;
}

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

function createFakeKeychain(): Keychain {
  let storedSecret: string | null = null;
  return {
    getSecret: async () => storedSecret,
    setSecret: async secret => {
      storedSecret = secret;
    },
    clearSecret: async () => {
      storedSecret = null;
    },
  };
}

function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline: isOnline => {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

const createAsyncMock = (): (() => Promise<void>) => jest.fn(async () => {});

/**
 * In-memory services whose device calls are Jest mocks. Each native view is a
 * `View` with the same props, so `fireEvent(view, 'change', date)` works.
 */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    config: {
      apiUrl: 'http://api.test',
      apiSchemaHash: 'test',
      appVersion: '1.0.0',
      platform: 'ios',
    },
    storage: createFakeStorage(),
    keychain: createFakeKeychain(),
    network: createFakeNetwork(),
    push: {
      register: createAsyncMock(),
      onArrival: jest.fn(() => () => {}),
      showLocal: createAsyncMock(),
      cancelLocal: createAsyncMock(),
      onPress: jest.fn(() => () => {}),
      getPermissionStatus: jest.fn(async () => 'granted' as const),
      requestPermission: jest.fn(async () => 'granted' as const),
      openSettings: createAsyncMock(),
    },
    foregroundService: { start: createAsyncMock(), stop: createAsyncMock() },
    sound: { playChime: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    photos: {
      pickFromLibrary: jest.fn(async () => []),
      appendToForm: async (form, fieldName, photo) =>
        form.append(fieldName, photo.uri),
    },
    camera: {
      requestPermission: jest.fn(async () => 'denied' as const),
      openSettings: createAsyncMock(),
      CameraView: () => <View testID="camera-view" />,
    },
    sharing: {
      shareLink: createAsyncMock(),
      sharePdf: createAsyncMock(),
      shareCsv: createAsyncMock(),
    },
    TimePicker: props => <View testID="time-picker" {...props} />,
    MapView: null,
    WebView: props => <View testID="web-view" {...props} />,
    ...overrides,
  };
}

export function createPlatformServices(
  platform: Services['config']['platform'],
): FakeServices {
  const services = createFakeServices();
  return { ...services, config: { ...services.config, platform } };
}
