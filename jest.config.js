// These packages ship JSX, Flow or ES modules, which Jest cannot run as is.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@lobehub',
  '@notifee',
  'react-native',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  setupFilesAfterEnv: [
    '<rootDir>/jest.setup.js',
    '<rootDir>/src/testing/setup.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // With a cold cache, a file's first render also transforms its lazy imports.
  testTimeout: 180_000,
};
