import { getApps } from '@react-native-firebase/app';
import { recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => ['default']),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('attaches the app version', () => {
  createCrashReporter('1.2.0');

  expect(setAttribute).toHaveBeenCalledWith(
    'crashlytics',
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
