import { configure } from '@testing-library/react-native';
import vm from 'node:vm';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// Expo's `fetch` needs its native module, so requests to the stand-in server use Node's own.
globalThis.fetch = vm.runInThisContext('fetch');

// The app runs on real timers and real I/O, so its updates cannot all be wrapped in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
