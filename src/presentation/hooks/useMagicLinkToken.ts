import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import {
  markMagicLinkHandled,
  wasMagicLinkHandled,
} from '../../data/storage/handledMagicLink';
import { parseMagicLinkToken } from '../../domain/magicLink';
import { showError } from '../store/toastStore';

/** Android repeats the launch URL whenever it restarts the app from the list of recent apps. */
async function readLaunchToken(): Promise<string | undefined> {
  const token = parseMagicLinkToken((await Linking.getInitialURL()) ?? '');
  return token && !(await wasMagicLinkHandled(token)) ? token : undefined;
}

/** Returns the token of the sign-in link that launched or reached the app, until it is dismissed. */
export function useMagicLinkToken() {
  const [token, setToken] = useState<string>();

  useEffect(() => {
    const receiveToken = (receivedToken: string | undefined) =>
      setToken(currentToken => receivedToken ?? currentToken);

    readLaunchToken().then(receiveToken, showError);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      receiveToken(parseMagicLinkToken(url)),
    );
    return () => subscription.remove();
  }, []);

  function dismissToken(): void {
    setToken(undefined);
    if (token) {
      markMagicLinkHandled(token).catch(showError);
    }
  }

  return { token, dismissToken };
}
