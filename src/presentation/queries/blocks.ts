import {
  queryOptions,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { TimeRange } from '../../domain/calendarRange';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function getBlocksQueryOptions(api: ApiClient, range: TimeRange) {
  return queryOptions({
    queryKey: [...queryKeys.blocks, range],
    queryFn: async () =>
      (await api.request('get', '/blocks', { query: range })).items,
  });
}

function useBlockInvalidation() {
  const queryClient = useQueryClient();
  return {
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.blocks });
      queryClient.invalidateQueries({ queryKey: queryKeys.slots });
    },
  };
}

/** Changes the block with `blockId`, or creates one without it. */
export function useSaveBlockMutation(blockId?: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'BlockInput'>) =>
      blockId
        ? api.request('put', '/blocks/{id}', { path: { id: blockId }, body })
        : api.request('post', '/blocks', { body }),
    ...useBlockInvalidation(),
  });
}

export function useDeleteBlockMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      api.request('delete', '/blocks/{id}', { path: { id } }),
    ...useBlockInvalidation(),
  });
}
