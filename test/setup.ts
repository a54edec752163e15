import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The bottom sheet passes dependency arrays, and Reanimated warns about each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
