import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

export function getRequestQueryOptions(api: ApiClient, requestId: string) {
  return queryOptions({
    queryKey: queryKeys.request(requestId),
    queryFn: () =>
      api.request('get', '/requests/{id}', { path: { id: requestId } }),
  });
}

export function useRequestQuery(requestId: string) {
  return useQuery(getRequestQueryOptions(useApi(), requestId));
}

/** A refusal also invalidates, because its usual cause is an outdated cached request. */
function createCacheCallbacks(queryClient: QueryClient, requestId: string) {
  return {
    onSuccess(request: Schema<'BookingRequest'>) {
      queryClient.setQueryData(queryKeys.request(requestId), request);
    },
    onSettled() {
      invalidateBookingQueries(queryClient, requestId);
    },
  };
}

export function useUpdateRequestMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'RequestPatch'>) =>
      api.request('patch', '/requests/{id}', { path: { id: requestId }, body }),
    ...createCacheCallbacks(useQueryClient(), requestId),
  });
}

export function useChangeRequestStatusMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'StatusChangeInput'>) =>
      api.request('post', '/requests/{id}/status-changes', {
        path: { id: requestId },
        body,
      }),
    ...createCacheCallbacks(useQueryClient(), requestId),
  });
}
