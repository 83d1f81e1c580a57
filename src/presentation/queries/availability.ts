import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function getAvailabilityQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.availability,
    queryFn: () => api.request('get', '/availability', {}),
  });
}

export function useAvailabilityQuery() {
  return useQuery(getAvailabilityQueryOptions(useApi()));
}

export function useUpdateAvailabilityMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'AvailabilityInput'>) =>
      api.request('put', '/availability', { body }),
    onSuccess(availability) {
      queryClient.setQueryData(queryKeys.availability, availability);
      queryClient.invalidateQueries({ queryKey: queryKeys.slots });
      queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
    },
  });
}
