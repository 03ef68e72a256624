import { setUpTests } from 'react-native-reanimated';

// The mocks that these native libraries ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => {
  jest.useFakeTimers();
});
