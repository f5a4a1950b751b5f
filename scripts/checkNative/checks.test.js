const { checkBundle } = require('./bundle');
const {
  checkAutolinking,
  checkModuleRegistry,
  findNativePackages,
} = require('./linking');
const { readProject } = require('./projects');
const { checkResources, checkVersions } = require('./resources');

function createBundle(overrides) {
  return {
    code: 'fetch("https://api.example.com")',
    bytecodeSize: 6_500_000,
    modules: [{ path: 'src/app/App.tsx' }],
    ...overrides,
  };
}

describe('checkBundle', () => {
  it('accepts a clean bundle at the size limit', () => {
    expect(checkBundle(createBundle())).toEqual([]);
  });

  it.each(['dev/logins.ts', 'node_modules/react-native-web/dist/index.js'])(
    'reports the module %s',
    path => {
      expect(checkBundle(createBundle({ modules: [{ path }] }))).toEqual([
        `the release bundle contains ${path}`,
      ]);
    },
  );

  it('reports a development address', () => {
    const code = '"https://api.example.com"; "http://localhost:8000"';

    expect(checkBundle(createBundle({ code }))).toEqual([
      'the release bundle contains the development address :8000',
    ]);
  });

  it('reports a bundle without the API address', () => {
    expect(checkBundle(createBundle({ code: '' }))).toEqual([
      'the release bundle lacks the value of API_URL',
    ]);
  });

  it('reports bytecode one byte over the limit', () => {
    expect(checkBundle(createBundle({ bytecodeSize: 6_500_001 }))).toEqual([
      'bytecodeSize=6500001 exceeds MAX_BYTECODE_BYTES=6500000',
    ]);
  });
});

describe.each(['android', 'ios'])('the %s project', platform => {
  const project = readProject(platform);

  it('has the fonts, sounds and permissions that the source uses', () => {
    const source = "'Figtree-Bold' 'chime.wav' 'react-native-vision-camera'";

    expect(checkResources(platform, source, project)).toEqual([]);
  });

  it.each([
    ["black: 'Figtree-Black'", 'fonts lack Figtree-Black.ttf'],
    ["fontFamily: 'Lora'", 'fonts lack Lora.ttf'],
    ["new Sound('bell.wav')", 'sounds lack bell.wav'],
    ["sound: 'bell'", 'sounds lack bell.wav'],
  ])('fails for source with %s', (source, expectedProblem) => {
    expect(checkResources(platform, source, project)).toEqual([
      `the project's ${expectedProblem}`,
    ]);
  });

  it('fails when its version differs from package.json', () => {
    expect(checkVersions(project, '0.0.1')[0]).toContain('version=0.0.1');
  });
});

it.each([
  ['android', 'Vibration.vibrate()', 'VIBRATE'],
  ['ios', 'launchImageLibrary()', 'NSPhotoLibraryUsageDescription'],
])('reports a permission that %s lacks', (platform, source, permission) => {
  expect(checkResources(platform, source, { permissions: [] })).toEqual([
    `the project's permissions lack ${permission}`,
  ]);
});

it('does not count a permission that the Android manifest removes', () => {
  expect(readProject('android').permissions).not.toContain(
    'ACCESS_FINE_LOCATION',
  );
});

it('finds the bundled packages that have native code', () => {
  const modules = [
    { path: 'node_modules/@rnmapbox/maps/lib/module/index.js' },
    { path: 'node_modules/axios/index.js' },
    { path: 'src/app/App.tsx' },
  ];

  expect(findNativePackages(modules)).toEqual(['@rnmapbox/maps']);
});

it('reports a native package that is not autolinked', () => {
  const linkedPackages = { camera: { platforms: { android: {}, ios: null } } };

  expect(checkAutolinking('ios', ['camera'], linkedPackages)).toEqual([
    'camera is in the bundle but is not autolinked',
  ]);
});

it('reports the unpatched date picker', () => {
  expect(checkModuleRegistry('@"RNDatePickerManager"')).toHaveLength(1);
});
