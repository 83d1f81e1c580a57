import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schema } from '../../domain/schema';
import { useBackend, useServices } from '../providers/dependencies';
import { subscribeToSignOut, useSessionStore } from '../store/sessionStore';
import { showError } from '../store/toastStore';

function setSignedIn(isSignedIn: boolean): void {
  useSessionStore.setState({ status: isSignedIn ? 'signedIn' : 'signedOut' });
}

export function useSessionActions() {
  const { session } = useBackend();
  return {
    async startSession(tokens: Schema<'TokenPair'>): Promise<void> {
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
    session.onExpired = () => setSignedIn(false);
    session.hasRefreshToken().then(setSignedIn, error => {
      showError(error);
      setSignedIn(false);
    });
  }, [isRestoringCache, session]);
}
