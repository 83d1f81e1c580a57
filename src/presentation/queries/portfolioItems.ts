import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { PickedFile } from '../../domain/device/FilePickers';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

type PortfolioItem = Schema<'PortfolioItem'>;

interface NewPortfolioItem {
  id: string;
  file: PickedFile;
  onProgress(fraction: number): void;
}

/** Resolves once the portfolio is fresh. */
export function invalidatePortfolioQueries(
  queryClient: QueryClient,
): Promise<void> {
  queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
  return queryClient.invalidateQueries({ queryKey: queryKeys.portfolioItems });
}

export function usePortfolioItemsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.portfolioItems,
    queryFn: async () =>
      (await api.request('get', '/portfolio-items', {})).items,
  });
}

/** Uploads an image and adds it at the start of the portfolio. */
export function useCreatePortfolioItemMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id, file, onProgress }: NewPortfolioItem) => {
      const image = await api.uploadFile('/images', file, onProgress);
      return api.request('post', '/portfolio-items', {
        body: { id, imageId: image.id },
      });
    },
    onSuccess: created => {
      queryClient.setQueryData<PortfolioItem[]>(
        queryKeys.portfolioItems,
        items =>
          items && [created, ...items.filter(({ id }) => id !== created.id)],
      );
      invalidatePortfolioQueries(queryClient);
    },
  });
}

export function useUpdatePortfolioItemMutation(itemId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'PortfolioItemPatch'>) =>
      api.request('patch', '/portfolio-items/{id}', {
        path: { id: itemId },
        body,
      }),
    onSuccess: () => invalidatePortfolioQueries(queryClient),
  });
}

export function useDeletePortfolioItemMutation(item: PortfolioItem) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.request('delete', '/portfolio-items/{id}', { path: { id: item.id } }),
    onSuccess: () => {
      if (item.isHealed) {
        invalidateBookingQueries(queryClient);
      }
      return invalidatePortfolioQueries(queryClient);
    },
  });
}

export function useReorderPortfolioMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids: string[]) =>
      api.request('put', '/portfolio-order', { body: { ids } }),
    onSuccess: ({ items }) =>
      queryClient.setQueryData(queryKeys.portfolioItems, items),
    // The usual cause of a refusal is an item that another device deleted.
    onError: () => {
      invalidatePortfolioQueries(queryClient);
    },
  });
}
