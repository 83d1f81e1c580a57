import { Linking } from 'react-native';
import type { Services } from '../../src/domain/device/Services';
import { FakeSocketConnector } from './FakeSocketConnector';

let buildNumber = 0;

/** Returns services whose methods are Jest mocks. */
export function createFakeServices() {
  const socketConnector = new FakeSocketConnector();
  const services: Omit<Services, 'socketConnector'> = {
    // A new version discards any query cache that an earlier test writes late.
    appVersion: `1.0.0 (${++buildNumber})`,
    clipboard: { copyText: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    deepLinks: Linking,
    documentPicker: { pickSpreadsheet: jest.fn().mockResolvedValue(null) },
    imageCache: {
      prefetchImage: jest.fn().mockResolvedValue(undefined),
      clearImages: jest.fn().mockResolvedValue(undefined),
    },
    imagePicker: {
      pickImages: jest.fn().mockResolvedValue([]),
      isImageReadable: jest.fn().mockResolvedValue(true),
    },
    pushGateway: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      registerToken: jest.fn().mockResolvedValue(undefined),
      unregisterToken: jest.fn().mockResolvedValue(undefined),
      receiveNotifications: jest.fn().mockResolvedValue(undefined),
      scheduleReminders: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn().mockReturnValue(jest.fn()),
      subscribeToBackgroundFetch: jest.fn().mockReturnValue(jest.fn()),
    },
    shareDialog: { shareLink: jest.fn().mockResolvedValue(undefined) },
  };
  return { ...jest.mocked(services), socketConnector };
}
