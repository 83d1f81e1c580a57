import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidatePortfolioQueries } from './portfolioItems';
import { queryKeys } from './queryKeys';

function getQueryKey(requestId: string) {
  return [...queryKeys.request(requestId), 'healedPhotos'];
}

/** Fetches nothing for a request without appointments, which can have no healed photo. */
export function useHealedPhotosQuery({
  id,
  appointments,
}: Schema<'BookingRequest'>) {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey(id),
    queryFn: async () =>
      (
        await api.request('get', '/requests/{id}/healed-photos', {
          path: { id },
        })
      ).items,
    enabled: appointments.length > 0,
  });
}

export function usePublishHealedPhotoMutation(requestId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (photoId: string) =>
      api.request('post', '/healed-photos/{id}/portfolio-item', {
        path: { id: photoId },
      }),
    onSuccess: () => {
      invalidatePortfolioQueries(queryClient);
      return queryClient.invalidateQueries({
        queryKey: getQueryKey(requestId),
      });
    },
  });
}
