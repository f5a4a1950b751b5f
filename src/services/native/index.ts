import { Platform } from 'react-native';
import type { AppConfig, Services } from '../types';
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

interface BuildSettings extends Omit<AppConfig, 'platform'> {
  /** Empty when the build has no map. */
  mapboxAccessToken: string;
}

/** Call once, outside React: it registers Notifee's background handlers. */
export function createNativeServices({
  mapboxAccessToken,
  ...settings
}: BuildSettings): Services {
  const storage = createStorage();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return {
    config: { ...settings, platform },
    storage,
    keychain: createKeychain(storage),
    network: createNetworkStatus(settings.apiUrl),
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
