const { transformFileSync } = require('@babel/core');
const vm = require('node:vm');
const { version } = require('../package.json');

const originalEnvironment = process.env;

afterEach(() => {
  process.env = originalEnvironment;
});

/** Compiles and runs index.js, and returns what it gives the native services. */
function runEntryPoint(envName, environment) {
  process.env = environment;
  const { code } = transformFileSync('index.js', { envName });
  const createNativeServices = jest.fn();
  const scriptURL = 'http://192.168.1.20:8081/index.bundle?platform=ios';
  vm.runInNewContext(code, {
    __DEV__: envName === 'development',
    require: () => ({
      createNativeServices,
      AppRegistry: { registerComponent: jest.fn() },
      NativeModules: { SourceCode: { getConstants: () => ({ scriptURL }) } },
    }),
  });
  return createNativeServices.mock.calls[0][0];
}

it('gives a release the API address, version and map token', () => {
  const settings = runEntryPoint('production', {
    API_URL: ' https://api.example.com/ ',
    MAPBOX_ACCESS_TOKEN: 'pk.example',
  });

  expect(settings).toEqual({
    apiUrl: 'https://api.example.com',
    apiSchemaHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    appVersion: version,
    mapboxAccessToken: 'pk.example',
  });
});

it.each([
  undefined,
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com/v1',
])('fails a release build with API_URL=%s', apiUrl => {
  expect(() => runEntryPoint('production', { API_URL: apiUrl })).toThrow(
    'A release build needs API_URL to be an https origin',
  );
});

it('fails a build with a secret map token', () => {
  expect(() =>
    runEntryPoint('development', { MAPBOX_ACCESS_TOKEN: 'sk.example' }),
  ).toThrow('must be a public token');
});

it.each([
  [undefined, 'http://192.168.1.20:8000'],
  ['0.0.0.0', 'http://192.168.1.20:8000'],
  ['192.168.1.99', 'http://192.168.1.99:8000'],
])('gives a debug build with API_HOST=%s the address %s', (host, expected) => {
  const settings = runEntryPoint('development', { API_HOST: host });

  expect(settings.apiUrl).toBe(expected);
});
