import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { OperationInput } from '../../data/api/operationTypes';
import { useApi } from '../providers/dependencies';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

export type RequestFilter = Omit<
  NonNullable<OperationInput<'get', '/requests'>['query']>,
  'cursor' | 'limit'
>;

/** Only the plain list of a tab or a client is stored on the phone. */
function isPersistentList(filter: RequestFilter): boolean {
  return Object.entries(filter).every(
    ([name, value]) =>
      value === undefined || name === 'status' || name === 'clientId',
  );
}

/** The filter of a tab is `{ status: getTabStatuses(tab) }`. */
export function getRequestListQueryOptions(
  api: ApiClient,
  filter: RequestFilter,
) {
  const isPersistent = isPersistentList(filter);
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: [...queryKeys.requestLists, filter],
    queryFn: ({ pageParam }) =>
      api.request('get', '/requests', {
        query: { ...filter, cursor: pageParam },
      }),
    gcTime: isPersistent ? Infinity : 0,
    meta: { persistence: isPersistent ? undefined : 'never' },
  });
}

export function useRequestListQuery(filter: RequestFilter) {
  return useInfiniteQuery(getRequestListQueryOptions(useApi(), filter));
}
