import { useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useAccountQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => api.request('get', '/account', {}),
    meta: { persistence: 'always' },
  });
}
