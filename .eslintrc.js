const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  '@sayem314/react-native-keep-awake',
  'react-native-date-picker',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-sound',
  'react-native-vision-camera',
  'react-native-webview',
];

const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>'; the root adds 2 MB.",
};
const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', 'react-native-web', 'react-dom'],
  message: 'The release must build without dev/, e2e/ and the web renderer.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_LIBRARIES, '**/services/native', '@services/native'],
  message:
    'Native libraries belong in src/services/native. Call useServices() here.',
};

const WEB_BRANCH = {
  selector:
    "BinaryExpression > Literal[value='web'], SwitchCase > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
  message: 'App source must not branch on the web platform.',
};
const COLOR_LITERAL = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Colour literals belong in src/app/theme.',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [LUCIDE_ROOT_IMPORT], patterns },
    ],
  };
}

function restrictSyntax(...selectors) {
  return { 'no-restricted-syntax': ['error', ...selectors] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/playwright-report/',
    '/server/.venv/',
    '/server/var/',
    '/src/api/schema.d.ts',
    '/test-results/',
    '/vendor/',
  ],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    // React Navigation takes render functions as options.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        ...restrictImports(DEVELOPMENT_IMPORTS, NATIVE_IMPORTS),
        ...restrictSyntax(WEB_BRANCH, COLOR_LITERAL),
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['./index.js', 'src/services/native/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS),
    },
    {
      files: ['src/app/theme/**', 'src/**/*.test.{ts,tsx}'],
      rules: restrictSyntax(WEB_BRANCH),
    },
    {
      files: ['dev/**', 'e2e/**', 'server/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['e2e/**'],
      rules: {
        // Playwright reads a fixture's dependencies from its first parameter.
        'no-empty-pattern': 'off',
        // Playwright's `use` callback is not the React hook.
        'react-hooks/rules-of-hooks': 'off',
      },
    },
  ],
};
