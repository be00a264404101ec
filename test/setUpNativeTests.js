import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));

setUpTests();
// Flash messages and sheets leave timers that would outlive their test.
jest.useFakeTimers();
