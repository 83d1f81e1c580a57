import { getApps } from '@react-native-firebase/app';
import { recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashlyticsReporter';

const mockCrashlytics = { isCrashlyticsCollectionEnabled: true };

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => ['default']),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => mockCrashlytics,
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockCrashlytics.isCrashlyticsCollectionEnabled = true;
});

it('attaches the app version', () => {
  createCrashReporter('1.2.0');

  expect(setAttribute).toHaveBeenCalledWith(
    mockCrashlytics,
    'appVersion',
    '1.2.0',
  );
});

it('reports an error without its message', () => {
  createCrashReporter('1.2.0').reportError(
    new SyntaxError('Unexpected "maya@example.com"'),
  );

  const actual = jest.mocked(recordError).mock.calls[0]?.[1];
  expect(actual?.message).toBe('SyntaxError');
  expect(actual?.stack).not.toContain('maya');
});

it('removes the message of an uncaught error', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter('1.2.0');

  ErrorUtils.getGlobalHandler()(new TypeError('maya@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'TypeError' }),
    true,
  );
});

it('reports nothing without a Firebase project', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter('1.2.0').reportError(new Error());

  expect(recordError).not.toHaveBeenCalled();
});

it('keeps the message of an uncaught error while collection is off', () => {
  mockCrashlytics.isCrashlyticsCollectionEnabled = false;
  const debugHandler = jest.fn();
  ErrorUtils.setGlobalHandler(debugHandler);
  createCrashReporter('1.2.0');
  const error = new TypeError('profile is undefined');

  ErrorUtils.getGlobalHandler()(error, true);

  expect(debugHandler).toHaveBeenCalledWith(error, true);
});
