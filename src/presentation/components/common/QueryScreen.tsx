import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../data/api/ApiError';
import { Header } from './Header';
import type { SkeletonShape } from './LoadingState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** The title until the data is there. */
  title: string;
  shape: SkeletonShape;
  /** Renders the whole `Screen` from the data. */
  children(data: Data): ReactNode;
}

/** Holds back a screen that needs data. Cached data of a deleted resource is not shown. */
export function QueryScreen<Data>({
  query,
  title,
  shape,
  children,
}: Props<Data>) {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_found')) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} shape={shape} />
    </Screen>
  );
}
