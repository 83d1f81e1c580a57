import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  ActivityIndicator,
  FlatList,
  type FlatListProps,
  StyleSheet,
} from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { flattenPages, type Page } from '../../queries/pagination';
import { colors, spacing } from '../../theme';
import { Button } from './Button';
import { QueryFallback } from './QueryFallback';

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'onRefresh'> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Refreshes whatever else the screen shows, on a pull. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list of a paginated query, with pull to refresh and every state but the empty one. */
export function PagedList<Item>({
  query,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), onRefresh?.()]),
  );

  if (!query.data) {
    return <QueryFallback query={query} shape="rows" />;
  }

  const fetchNextPage = () => query.fetchNextPage();
  const canFetchNextPage =
    query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  return (
    <FlatList
      data={items}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={canFetchNextPage ? fetchNextPage : undefined}
      windowSize={9}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator color={colors.gold} />
          )}
          {query.isFetchNextPageError && (
            <Button
              label={t('common.retry')}
              variant="secondary"
              needsConnection
              onPress={fetchNextPage}
            />
          )}
        </>
      }
      {...listProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
