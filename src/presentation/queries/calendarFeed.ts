import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useCalendarFeedQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.calendarFeed,
    queryFn: () => api.request('get', '/calendar-feed', {}),
    // The URL is a credential, and the persisted cache is not encrypted.
    meta: { persistence: 'never' },
  });
}

/** Creates a feed URL, which revokes the previous one. */
export function useCreateCalendarFeedMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('post', '/calendar-feed', {}),
    onSuccess: feed => queryClient.setQueryData(queryKeys.calendarFeed, feed),
  });
}

export function useDeleteCalendarFeedMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('delete', '/calendar-feed', {}),
    onSuccess: () => queryClient.setQueryData(queryKeys.calendarFeed, {}),
  });
}
