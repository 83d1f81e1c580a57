import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { updateCachedPages } from './pageCache';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

const PAGE_SIZE = 40;

export function getMessagesQueryOptions(api: ApiClient, requestId: string) {
  return infiniteQueryOptions({
    queryKey: queryKeys.messages(requestId),
    queryFn: ({ pageParam }) =>
      api.request('get', '/requests/{id}/messages', {
        path: { id: requestId },
        query: { cursor: pageParam, limit: PAGE_SIZE },
      }),
    ...cursorPagination,
  });
}

/** Drops the older pages on unmount, because the next visit would refetch every cached page. */
export function useMessagesQuery(requestId: string) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      updateCachedPages(queryClient, queryKeys.messages(requestId), data => ({
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }));
    },
    [queryClient, requestId],
  );
  return useInfiniteQuery(getMessagesQueryOptions(useApi(), requestId));
}

/** Refetches instead of storing the response, which a socket event may already have superseded. */
export function useRetryMessageMutation({ id, requestId }: Schema<'Message'>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.request('post', '/messages/{id}/retry', { path: { id } }),
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: queryKeys.messages(requestId),
      }),
  });
}
