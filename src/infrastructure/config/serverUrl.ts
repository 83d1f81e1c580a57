import Config from 'react-native-config';

/** Returns the SERVER_URL of the build. A release build refuses cleartext. */
export function readServerUrl(): string {
  const serverUrl = Config.SERVER_URL ?? '';
  const schemePattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
  if (!schemePattern.test(serverUrl)) {
    throw new Error(
      `SERVER_URL in .env is "${serverUrl}" and must match ${schemePattern}`,
    );
  }
  return serverUrl.replace(/\/$/, '');
}
