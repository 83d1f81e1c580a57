import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttribute,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../../domain/device/Services';

/** Returns a copy of `error` without its message, which can quote user content. */
function redactError(error: unknown): Error {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : new Error();
  return Object.assign(new Error(name), {
    name,
    stack: stack.replace(message, ''),
  });
}

/** Reports to Crashlytics. A debug build, or one without a Firebase project, reports nothing. */
export function createCrashReporter(appVersion: string): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : undefined;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return { reportError: () => {} };
  }
  setAttribute(crashlytics, 'appVersion', appVersion);

  // getCrashlytics has installed a handler that would send the message of an uncaught error.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  return { reportError: error => recordError(crashlytics, redactError(error)) };
}
