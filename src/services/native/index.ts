import { Platform } from 'react-native';
import type { Services } from '../types';
import { camera } from './camera';
import { createForegroundService } from './foregroundService';
import { keepAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { createMapView } from './MapView';
import { createNetworkStatus } from './network';
import { photos } from './photos';
import { createPushService } from './push';
import { sharing } from './sharing';
import { createSound } from './sound';
import { createStorage } from './storage';
import { TimePicker } from './TimePicker';
import { WebView } from './WebView';

export interface BuildSettings {
  apiUrl: string;
  appVersion: string;
  /** Empty when the build has no map. */
  mapboxAccessToken: string;
}

/** Call once, outside React: it registers Notifee's background handlers. */
export function createNativeServices({
  apiUrl,
  appVersion,
  mapboxAccessToken,
}: BuildSettings): Services {
  const storage = createStorage();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return {
    config: { apiUrl, appVersion, platform },
    storage,
    keychain: createKeychain(storage),
    network: createNetworkStatus(apiUrl),
    push: createPushService(storage),
    foregroundService: createForegroundService(),
    sound: createSound(),
    keepAwake,
    photos,
    camera,
    sharing,
    TimePicker,
    MapView: mapboxAccessToken ? createMapView(mapboxAccessToken) : null,
    WebView,
  };
}
