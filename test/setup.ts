import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// The test renderer has no native views, and the bottom sheet warns when its
// scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// The bottom sheet passes dependency arrays, and Reanimated warns about each.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
