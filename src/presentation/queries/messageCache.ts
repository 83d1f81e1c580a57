import type { QueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { mapPageItems, updateCachedPages } from './pageCache';
import { flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

type Message = Schema<'Message'>;

/** Adds `message` to its cached thread. A copy that is already there may be newer, and is kept. */
export function insertCachedMessage(
  queryClient: QueryClient,
  message: Message,
): Promise<void> {
  return updateCachedPages<Message>(
    queryClient,
    queryKeys.messages(message.requestId),
    data =>
      flattenPages(data).some(({ id }) => id === message.id)
        ? data
        : mapPageItems(data, (items, pageIndex) =>
            pageIndex === 0 ? [message, ...items] : items,
          ),
  );
}

export function replaceCachedMessage(
  queryClient: QueryClient,
  message: Message,
): Promise<void> {
  return updateCachedPages<Message>(
    queryClient,
    queryKeys.messages(message.requestId),
    data =>
      mapPageItems(data, items =>
        items.map(item => (item.id === message.id ? message : item)),
      ),
  );
}
