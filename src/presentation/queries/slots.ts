import { useQuery } from '@tanstack/react-query';
import type { OperationInput } from '../../data/api/operationTypes';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

type SlotQuery = OperationInput<'get', '/slots'>['query'];

export function useFreeSlotsQuery(query: SlotQuery) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.slots, query],
    queryFn: async () => (await api.request('get', '/slots', { query })).items,
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}
