import { AccessibilityInfo, Dimensions } from 'react-native';

// The mocks that these native libraries ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet/mock');
  // The shipped `close` does nothing, whereas the library calls `onClose` after its animation.
  class ClosableSheet extends library.default {
    close() {
      this.props.onClose();
    }
  }
  return { __esModule: true, ...library, default: ClosableSheet };
});

// React's development build captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 6;

// The preset's version is a mock function, which would record each of the scheduler's calls.
performance.now = Date.now;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

// A test that logs an error or a warning fails.
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
