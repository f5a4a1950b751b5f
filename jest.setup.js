/* eslint-env jest */

// Animations then end synchronously, rather than rendering frames outside `act`.
// Animated reads this when it is loaded, which Reanimated's set-up causes.
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true,
});

require('react-native-reanimated').setUpTests();
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
