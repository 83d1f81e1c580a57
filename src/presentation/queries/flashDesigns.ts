import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

function invalidateFlashQueries(queryClient: QueryClient): Promise<void> {
  queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
  return queryClient.invalidateQueries({ queryKey: queryKeys.flashDesigns });
}

export function useFlashDesignsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.flashDesigns,
    queryFn: async () => (await api.request('get', '/flash-designs', {})).items,
  });
}

/** Creates a design when `designId` is undefined. */
export function useSaveFlashDesignMutation(designId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'FlashDesignInput'>) =>
      designId
        ? api.request('put', '/flash-designs/{id}', {
            path: { id: designId },
            body,
          })
        : api.request('post', '/flash-designs', { body }),
    onSuccess: () => invalidateFlashQueries(queryClient),
  });
}

export function useDeleteFlashDesignMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (designId: string) =>
      api.request('delete', '/flash-designs/{id}', { path: { id: designId } }),
    onSuccess: () => invalidateFlashQueries(queryClient),
  });
}
