import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

function getNotificationsQueryOptions(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) =>
      api.request('get', '/notifications', { query: { cursor: pageParam } }),
    ...cursorPagination,
  });
}

export function useNotificationsQuery() {
  return useInfiniteQuery(getNotificationsQueryOptions(useApi()));
}

export function useUnreadNotificationCount(): number {
  const { data } = useInfiniteQuery({
    ...getNotificationsQueryOptions(useApi()),
    select: ({ pages }) => pages[0]?.unreadCount,
  });
  return data ?? 0;
}

/** Takes `{ ids }`, `{ requestId }`, or `{}` for all. A failure shows no toast: the entries stay unread. */
export function useMarkNotificationsReadMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'NotificationReadInput'>) =>
      api.request('post', '/notifications/read-receipts', { body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
    meta: { isErrorHandled: true },
  });
}
