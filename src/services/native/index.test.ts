import { loadNotifee } from './__fixtures__/device';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-date-picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));

function createServices(platform, mapboxAccessToken = '') {
  loadNotifee(platform);
  return require('./index').createNativeServices({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
    mapboxAccessToken,
  });
}

it.each(['android', 'ios'])('exposes the configuration on %s', platform => {
  expect(createServices(platform).config).toEqual({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
    platform,
  });
});

it.each([
  ['', null],
  ['pk.example', expect.any(Function)],
])('provides a map only with a token: %j', (accessToken, expected) => {
  expect(createServices('android', accessToken).MapView).toEqual(expected);
});
