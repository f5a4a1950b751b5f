import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '@app/App';
import { createNativeServices } from '@services/native';
import { name as appName } from './app.json';

// scripts/inlineBuildSettings.js replaces each `process.env` member in this
// file with its value, and Metro removes the `__DEV__` branch from a release.
function getApiUrl() {
  if (__DEV__) {
    const { scriptURL } = NativeModules.SourceCode.getConstants();
    const metroHost = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1];
    return `http://${process.env.API_HOST || metroHost || 'localhost'}:8000`;
  } else {
    return process.env.API_URL;
  }
}

const services = createNativeServices({
  apiUrl: getApiUrl(),
  apiSchemaHash: process.env.API_SCHEMA_HASH,
  appVersion: process.env.APP_VERSION,
  mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
