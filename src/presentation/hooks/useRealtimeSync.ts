import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { RealtimeClient } from '../../data/realtime/RealtimeClient';
import type { Schema } from '../../domain/schema';
import { useBackend, useServices } from '../providers/dependencies';
import { applySocketEvent } from '../queries/socketEvents';
import { useIsOffline } from '../store/connectivityStore';
import { useInvalidationBatch } from './useInvalidationBatch';

/** Long enough for an open chat to mark a reply as read, which suppresses its notification. */
const CLAIM_DELAY_MS = 1_000;
const MAX_CLAIM_DELAY_MS = 5_000;

/** Holds the socket while the app is online. */
function useSocket(onEvent: (event: Schema<'SocketEvent'>) => void): void {
  const { session, transport } = useBackend();
  const { socketConnector } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    const client = new RealtimeClient({
      serverUrl: transport.serverUrl,
      connector: socketConnector,
      session,
      onEvent,
    });
    client.connect();

    // A socket that was suspended can be dead without having reported its close.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        client.connect();
      }
    });
    return () => {
      subscription.remove();
      client.disconnect();
    };
  }, [isOffline, onEvent, session, socketConnector, transport]);
}

/** Keeps the query cache and the displayed notifications in step with the server. */
export function useRealtimeSync(): void {
  const queryClient = useQueryClient();
  const { pushGateway } = useServices();
  const scheduleInvalidation = useInvalidationBatch();
  // What a failed claim leaves behind is claimed after the next event or background fetch.
  const scheduleClaim = useDebouncedCallback(
    () => Promise.allSettled([pushGateway.receiveNotifications()]),
    CLAIM_DELAY_MS,
    { maxWait: MAX_CLAIM_DELAY_MS },
  );

  const handleEvent = useCallback(
    (event: Schema<'SocketEvent'>) => {
      scheduleInvalidation(applySocketEvent(queryClient, event));
      if (event.type === 'ready' || event.type === 'notification.new') {
        scheduleClaim();
        // Android delivers frames in the background, but runs no timers there.
        if (AppState.currentState === 'background') {
          scheduleClaim.flush();
        }
      }
    },
    [queryClient, scheduleClaim, scheduleInvalidation],
  );
  useSocket(handleEvent);
}
