import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { Page } from './pagination';

type PagedData<Item> = InfiniteData<Page<Item>>;

export function mapPageItems<Item>(
  data: PagedData<Item>,
  mapItems: (items: Item[], pageIndex: number) => Item[],
): PagedData<Item> {
  return {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: mapItems(page.items, pageIndex),
    })),
  };
}

/** Resolves when the fetches that are now in flight under `queryKey` have settled. */
async function waitForFetches(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await Promise.allSettled(
    queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching' })
      .map(query => query.promise),
  );
}

/**
 * Refetches the queries under `queryKey` after their fetches in flight. Those may predate the
 * change, but cancelling them would starve a slow connection during a burst of changes.
 */
export async function invalidateAfterFetches(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  await waitForFetches(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/**
 * Applies the idempotent `update` to each cached list under `queryKey`, and again after any fetch
 * in flight, whose older result would undo it. A list that was stale stays stale.
 */
export async function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: PagedData<Item>) => PagedData<Item>,
): Promise<void> {
  const applyUpdate = () => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      const { dataUpdatedAt, isInvalidated } = query.state;
      queryClient.setQueryData<PagedData<Item>>(
        query.queryKey,
        data => data && update(data),
        { updatedAt: dataUpdatedAt },
      );
      if (isInvalidated) {
        query.invalidate();
      }
    }
  };

  applyUpdate();
  if (queryClient.isFetching({ queryKey }) > 0) {
    await waitForFetches(queryClient, queryKey);
    applyUpdate();
  }
}
