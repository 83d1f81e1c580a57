import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getTabStatuses, REQUEST_TABS } from '../../domain/requestTabs';
import type { Schema } from '../../domain/schema';
import { insertCachedMessage, replaceCachedMessage } from './messageCache';
import { mapPageItems, updateCachedPages } from './pageCache';
import { bookingListKeys, queryKeys } from './queryKeys';

type RequestSummary = Schema<'RequestSummary'>;

/** The empty key is a prefix of every key. */
const ALL_QUERIES_KEY: QueryKey = [];

function removeRequestRow(
  queryClient: QueryClient,
  listKey: QueryKey,
  requestId: string,
): void {
  updateCachedPages<RequestSummary>(queryClient, listKey, data =>
    mapPageItems(data, items => items.filter(({ id }) => id !== requestId)),
  );
}

/** The refetch adds the row to its new tab, because only the server knows its position there. */
function writeRequest(queryClient: QueryClient, request: RequestSummary): void {
  updateCachedPages<RequestSummary>(queryClient, queryKeys.requestLists, data =>
    mapPageItems(data, items =>
      items.map(item => (item.id === request.id ? request : item)),
    ),
  );
  REQUEST_TABS.map(getTabStatuses)
    .filter(statuses => !statuses.includes(request.status))
    .forEach(statuses =>
      removeRequestRow(
        queryClient,
        [...queryKeys.requestLists, { status: statuses }],
        request.id,
      ),
    );
}

function eraseRequest(queryClient: QueryClient, requestId: string): void {
  removeRequestRow(queryClient, queryKeys.requestLists, requestId);
  queryClient.resetQueries({ queryKey: queryKeys.request(requestId) });
  queryClient.resetQueries({ queryKey: queryKeys.messages(requestId) });
}

/** Writes what `event` carries into the cache, and returns the keys of what must be refetched. */
export function applySocketEvent(
  queryClient: QueryClient,
  event: Schema<'SocketEvent'>,
): QueryKey[] {
  switch (event.type) {
    case 'ready':
      return [ALL_QUERIES_KEY];
    case 'message.new':
      insertCachedMessage(queryClient, event.message);
      return [queryKeys.chats];
    case 'message.state':
      replaceCachedMessage(queryClient, event.message);
      return [queryKeys.chats];
    case 'request.updated':
      if (event.request) {
        writeRequest(queryClient, event.request);
      } else {
        eraseRequest(queryClient, event.requestId);
      }
      return [
        ...bookingListKeys,
        queryKeys.notifications,
        queryKeys.request(event.requestId),
        queryKeys.messages(event.requestId),
      ];
    case 'notification.new':
      return [queryKeys.notifications];
    default:
      // A newer server may send types that this version does not know.
      return [];
  }
}
