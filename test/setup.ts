import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

configure({ asyncUtilTimeout: 15_000 });

/** Tuesday 1 June 2027, 09:00 in Berlin. */
const START_TIME = Date.parse('2027-06-01T07:00:00Z');

// Each test file starts at START_TIME. Time then passes, so that debounces and throttles work.
const getRealTime = Date.now;
const clockOffsetMs = START_TIME - getRealTime();
Date.now = () => getRealTime() + clockOffsetMs;

// HTTP responses and animations update state outside act(). Tests wait for their effects instead.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
