import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function getRequestCountsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.requestCounts,
    queryFn: () => api.request('get', '/request-counts', {}),
    meta: { persistence: 'always' },
  });
}

export function useRequestCountsQuery() {
  return useQuery(getRequestCountsQueryOptions(useApi()));
}
