import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { useApi } from '../providers/dependencies';
import { useIsOffline } from '../store/connectivityStore';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

export function getChatsQueryOptions(api: ApiClient, search = '') {
  return infiniteQueryOptions({
    queryKey: [...queryKeys.chats, search],
    queryFn: ({ pageParam }) =>
      api.request('get', '/chats', {
        query: { search: search || undefined, cursor: pageParam },
      }),
    ...cursorPagination,
    gcTime: search ? 0 : Infinity,
    meta: { persistence: search ? 'never' : 'always' },
  });
}

export function useChatsQuery(search: string) {
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    ...getChatsQueryOptions(useApi(), search),
    // Offline, the previous rows would stay as if they were the result of the search.
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
}

/** A failure shows no toast: the thread stays unread. */
export function useMarkChatReadMutation(requestId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.request('post', '/requests/{id}/read-receipts', {
        path: { id: requestId },
      }),
    onSuccess: () =>
      [
        queryKeys.chats,
        queryKeys.notifications,
        queryKeys.request(requestId),
        queryKeys.requestCounts,
        queryKeys.requestLists,
      ].forEach(queryKey => queryClient.invalidateQueries({ queryKey })),
    meta: { isErrorHandled: true },
  });
}
