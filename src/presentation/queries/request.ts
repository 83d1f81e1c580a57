import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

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
