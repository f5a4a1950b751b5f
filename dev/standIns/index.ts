import type { Services } from '@services/types';

import { setFontScale } from '../preview/fontScale';
import { camera } from './camera';
import * as device from './device';
import { MapView } from './MapView';
import { photos } from './photos';
import { fireArrival, pressNotification, push } from './push';
import { sharing } from './sharing';
import { records, settings } from './state';
import { TimePicker } from './TimePicker';
import type { StandIns } from './types';
import { WebView } from './WebView';

export const browserServices: Services = {
  ...device,
  config: {
    apiUrl: settings.apiUrl,
    apiSchemaHash: 'preview',
    appVersion: settings.appVersion,
    platform: settings.platform,
  },
  push,
  photos,
  camera,
  sharing,
  TimePicker,
  MapView: settings.hasMap ? MapView : null,
  WebView,
};

export const standIns: StandIns = {
  settings,
  records,
  fireArrival,
  pressNotification,
  setFontScale,
};
