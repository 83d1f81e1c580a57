import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { listRequestPhotos } from '../../domain/requestContent';
import { getTabStatuses, REQUEST_TABS } from '../../domain/requestTabs';
import { getScheduledSendsQueryOptions } from './automations';
import { getChatsQueryOptions } from './chats';
import { getMessagesQueryOptions } from './messages';
import { flattenPages } from './pagination';
import { getRequestQueryOptions } from './request';
import { getRequestListQueryOptions } from './requestList';

/** Data that no change has invalidated is prefetched again at this age. */
const staleTime = 2 * 60_000;

function listImageUrls(
  items: { imageUrl?: string; thumbnailUrl?: string }[],
): string[] {
  return items
    .flatMap(item => [item.thumbnailUrl, item.imageUrl])
    .filter(url => url !== undefined);
}

/** Caches Chats and every tab of Requests. Resolves with the URLs of their thumbnails. */
export async function prefetchLists(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<string[]> {
  const tabQueries = REQUEST_TABS.map(tab =>
    getRequestListQueryOptions(api, { status: getTabStatuses(tab) }),
  );
  await Promise.all([
    queryClient.prefetchInfiniteQuery({
      ...getChatsQueryOptions(api),
      staleTime,
    }),
    ...tabQueries.map(options =>
      queryClient.prefetchInfiniteQuery({ ...options, staleTime }),
    ),
  ]);
  return tabQueries.flatMap(({ queryKey }) =>
    listImageUrls(queryClient.getQueryData(queryKey)?.pages[0]?.items ?? []),
  );
}

/** Caches the detail, thread and scheduled sends of a request. Resolves with the URLs of their images. */
export async function prefetchRequest(
  queryClient: QueryClient,
  api: ApiClient,
  requestId: string,
): Promise<string[]> {
  const detailOptions = getRequestQueryOptions(api, requestId);
  const threadOptions = getMessagesQueryOptions(api, requestId);
  await Promise.all([
    queryClient.prefetchQuery({ ...detailOptions, staleTime }),
    queryClient.prefetchInfiniteQuery({ ...threadOptions, staleTime }),
  ]);
  const request = queryClient.getQueryData(detailOptions.queryKey);
  request?.appointments
    .filter(appointment => appointment.status === 'scheduled')
    .forEach(appointment =>
      queryClient.prefetchQuery({
        ...getScheduledSendsQueryOptions(api, appointment),
        staleTime,
      }),
    );
  return listImageUrls([
    ...(request ? listRequestPhotos(request) : []),
    ...flattenPages(queryClient.getQueryData(threadOptions.queryKey)),
  ]);
}
