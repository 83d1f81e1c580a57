import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { useApi } from '../providers/dependencies';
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

export function useMessagesQuery(requestId: string) {
  return useInfiniteQuery(getMessagesQueryOptions(useApi(), requestId));
}
