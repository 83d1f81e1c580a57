import {
  focusManager,
  MutationCache,
  QueryClient,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { queryPersister } from '../../data/storage/queryPersister';
import { subscribeToSignOut } from '../store/sessionStore';
import { showError } from '../store/toastStore';
import { useServices } from './dependencies';

declare module '@tanstack/react-query' {
  interface Register {
    /** Without `persistence`, a query is stored on the phone while there is space. */
    queryMeta: { persistence?: 'always' | 'never' };
    /** A failed mutation shows a toast unless it sets `isErrorHandled`. */
    mutationMeta: { isErrorHandled?: boolean };
  }
}

const STALE_TIME_MS = 10_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,
        refetchOnReconnect: 'always',
      },
      // A mutation fails while offline. Queued, it would run later without the artist knowing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorHandled) {
          showError(error);
        }
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { appVersion } = useServices();
  const [queryClient, setQueryClient] = useState(createQueryClient);

  // Each session has its own client, so that a late response cannot reach the cache of the next.
  useEffect(
    () =>
      subscribeToSignOut(() => {
        queryClient.clear();
        // Clearing starts a save of the queries that it has not yet removed, and this cancels it.
        Promise.resolve(queryPersister.removeClient()).catch(showError);
        setQueryClient(createQueryClient());
      }),
    [queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: queryPersister,
        maxAge: Infinity,
        buster: appVersion,
        dehydrateOptions: {
          shouldDehydrateQuery: query =>
            query.state.data !== undefined &&
            query.meta?.persistence !== 'never',
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
