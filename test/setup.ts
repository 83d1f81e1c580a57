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

// Each test starts at START_TIME. Time then passes, so that debounces and throttles work.
beforeEach(() => {
  const startTick = process.uptime();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(
      () => START_TIME + Math.floor((process.uptime() - startTick) * 1000),
    );
});
