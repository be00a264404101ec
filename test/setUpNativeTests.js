import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));

// React Native defines these, and its Jest preset does not.
global.requestIdleCallback = callback => setTimeout(callback, 0);
global.cancelIdleCallback = callbackId => clearTimeout(callbackId);

setUpTests();
// Flash messages and sheets leave timers that would outlive their test.
jest.useFakeTimers();
