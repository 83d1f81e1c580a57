import { useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useStudioSummaryQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.studioSummary,
    queryFn: () => api.request('get', '/studio-summary', {}),
  });
}
