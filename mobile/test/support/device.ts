import './native/storage';
import './native/network';
import './native/sharing';
import './native/pickers';
import './native/camera';
import './native/notifications';
import './native/location';
import './query-timers';

// React captures a stack for each element, and Jest asks for a hundred frames of each.
beforeAll(() => void (Error.stackTraceLimit = 10));

// Stand-ins for the native side of Expo's modules. None of the app's own modules is replaced.

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
