import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CursorPagination {
  initialPageParam: string | undefined;
  getNextPageParam(page: { nextCursor: string | null }): string | undefined;
}

/** The `useInfiniteQuery` options of a list with a `nextCursor`. */
export const cursorPagination: CursorPagination = {
  initialPageParam: undefined,
  getNextPageParam: page => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
