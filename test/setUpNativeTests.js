import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));

setUpTests();
// The first test of a file evaluates the whole app.
jest.setTimeout(60000);
// Flash messages and sheets leave timers that would outlive their test.
jest.useFakeTimers();
