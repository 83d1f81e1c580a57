import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { OperationInput } from '../../data/api/operationTypes';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

type SlotQuery = OperationInput<'get', '/slots'>['query'];

export function getFreeSlotsQueryOptions(api: ApiClient, query: SlotQuery) {
  return queryOptions({
    queryKey: [...queryKeys.slots, query],
    queryFn: async () => (await api.request('get', '/slots', { query })).items,
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

export function useFreeSlotsQuery(query: SlotQuery) {
  return useQuery(getFreeSlotsQueryOptions(useApi(), query));
}
