import { useQueryClient } from '@tanstack/react-query';
import { invalidateBookingQueries } from './queryKeys';

/**
 * Returns mutation callbacks that keep the mutation pending until the request is fresh.
 * A refusal also invalidates, because its usual cause is outdated cached data.
 */
export function useBookingInvalidation(requestId: string) {
  const queryClient = useQueryClient();
  return {
    onSuccess: () => invalidateBookingQueries(queryClient, requestId),
    onError() {
      invalidateBookingQueries(queryClient, requestId);
    },
  };
}
