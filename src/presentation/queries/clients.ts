import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { useIsOffline } from '../store/connectivityStore';
import { cursorPagination } from './pagination';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

const PAGE_SIZE = 50;

function getClientKey(clientId: string) {
  return [...queryKeys.clients, 'detail', clientId];
}

export function useClientListQuery(search: string) {
  const api = useApi();
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.clients, 'list', search],
    queryFn: ({ pageParam }) =>
      api.request('get', '/clients', {
        query: {
          search: search || undefined,
          cursor: pageParam,
          limit: PAGE_SIZE,
        },
      }),
    // Offline, the previous rows would stay on screen as if they matched the search.
    placeholderData: isOffline ? undefined : keepPreviousData,
    gcTime: search ? 0 : Infinity,
    meta: { persistence: search ? 'never' : undefined },
  });
}

export function useClientQuery(clientId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getClientKey(clientId),
    queryFn: () =>
      api.request('get', '/clients/{id}', { path: { id: clientId } }),
  });
}

function useCacheClient(): (client: Schema<'Client'>) => void {
  const queryClient = useQueryClient();
  return client => {
    queryClient.setQueryData(getClientKey(client.id), client);
    invalidateBookingQueries(queryClient);
  };
}

export function useCreateClientMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'ClientInput'>) =>
      api.request('post', '/clients', { body }),
    onSuccess: useCacheClient(),
  });
}

export function useUpdateClientMutation(clientId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'ClientPatch'>) =>
      api.request('patch', '/clients/{id}', { path: { id: clientId }, body }),
    onSuccess: useCacheClient(),
  });
}

/** Removes the cached client, requests and threads, which would otherwise stay on the phone. */
function evictClient(queryClient: QueryClient, clientId: string): void {
  queryClient.removeQueries({ queryKey: getClientKey(clientId) });
  const cachedRequests = queryClient.getQueriesData<Schema<'BookingRequest'>>({
    queryKey: ['request'],
  });
  for (const [queryKey, request] of cachedRequests) {
    if (request?.clientId === clientId) {
      queryClient.removeQueries({ queryKey });
      queryClient.removeQueries({ queryKey: queryKeys.messages(request.id) });
    }
  }
}

export function useDeleteClientMutation(clientId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.request('delete', '/clients/{id}', { path: { id: clientId } }),
    onSuccess() {
      evictClient(queryClient, clientId);
      [
        queryKeys.consentRecords,
        queryKeys.notifications,
        queryKeys.portfolioItems,
      ].forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
      invalidateBookingQueries(queryClient);
    },
  });
}
