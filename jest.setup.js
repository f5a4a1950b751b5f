/* eslint-env jest */
require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

// Animations then end synchronously, rather than rendering frames outside `act`.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true,
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
