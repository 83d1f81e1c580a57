import { useEffect, useState } from 'react';
import {
  markMagicLinkHandled,
  wasMagicLinkHandled,
} from '../../data/storage/handledMagicLink';
import type { DeepLinks } from '../../domain/device/Services';
import { parseMagicLinkToken } from '../../domain/magicLink';
import { useServices } from '../providers/dependencies';
import { showError } from '../store/toastStore';

/** Android repeats the launch URL whenever it restarts the app from the list of recent apps. */
async function readLaunchToken(
  deepLinks: DeepLinks,
): Promise<string | undefined> {
  const token = parseMagicLinkToken((await deepLinks.getInitialURL()) ?? '');
  return token && !(await wasMagicLinkHandled(token)) ? token : undefined;
}

/** Returns the token of the sign-in link that launched or reached the app, until it is dismissed. */
export function useMagicLinkToken() {
  const { deepLinks } = useServices();
  const [token, setToken] = useState<string>();

  useEffect(() => {
    const receiveToken = (receivedToken: string | undefined) =>
      setToken(currentToken => receivedToken ?? currentToken);

    readLaunchToken(deepLinks).then(receiveToken, showError);
    const subscription = deepLinks.addEventListener('url', ({ url }) =>
      receiveToken(parseMagicLinkToken(url)),
    );
    return () => subscription.remove();
  }, [deepLinks]);

  function dismissToken(): void {
    setToken(undefined);
    if (token) {
      markMagicLinkHandled(token).catch(showError);
    }
  }

  return { token, dismissToken };
}
