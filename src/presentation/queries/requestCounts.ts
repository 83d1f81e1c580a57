import { useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useRequestCountsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.requestCounts,
    queryFn: () => api.request('get', '/request-counts', {}),
    meta: { persistence: 'always' },
  });
}
