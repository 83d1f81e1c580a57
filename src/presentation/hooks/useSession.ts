import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { useBackend, useServices } from '../providers/dependencies';
import { resolveConfirmation } from '../store/confirmationStore';
import { subscribeToSignOut, useSessionStore } from '../store/sessionStore';
import { showError, showErrorMessage } from '../store/toastStore';

function setSignedIn(isSignedIn: boolean): void {
  const status = isSignedIn ? 'signedIn' : 'signedOut';
  if (useSessionStore.getState().status !== status) {
    useSessionStore.setState({ status });
  }
}

export function useSessionActions() {
  const { session } = useBackend();
  const { imageCache } = useServices();
  return {
    async startSession(tokens: Schema<'TokenPair'>): Promise<void> {
      // A download of the previous account can finish after its sign-out cleared the images.
      await imageCache.clearImages().catch(showError);
      await session.saveTokens(tokens);
      setSignedIn(true);
    },
    /** Replaces the tokens of the current account, and keeps its data on the device. */
    async renewSession(tokens: Schema<'TokenPair'>): Promise<void> {
      await session.revokeTokens();
      await session.saveTokens(tokens);
      setSignedIn(true);
    },
    async endSession(): Promise<void> {
      await session.revokeTokens();
      setSignedIn(false);
    },
  };
}

/** Restores the session at launch, without the network, and clears the device when it ends. */
export function useSessionLifecycle(): void {
  const { session } = useBackend();
  const { imageCache, pushGateway } = useServices();
  const isRestoringCache = useIsRestoring();

  useEffect(
    () =>
      subscribeToSignOut(() => {
        resolveConfirmation(false);
        Promise.all([
          imageCache.clearImages(),
          pushGateway.unregisterToken(),
        ]).catch(showError);
      }),
    [imageCache, pushGateway],
  );

  // Waiting for the cache lets a signed-out launch clear whatever was restored.
  useEffect(() => {
    if (isRestoringCache) {
      return;
    }
    session.onExpired = () => {
      setSignedIn(false);
      showErrorMessage(t('auth.sessionExpired'));
    };
    session.hasRefreshToken().then(setSignedIn, error => {
      showError(error);
      setSignedIn(false);
    });
  }, [isRestoringCache, session]);
}
