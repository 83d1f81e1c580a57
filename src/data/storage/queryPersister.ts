import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { hasErrorCode } from '../api/ApiError';

/** Android reads at most 2 MB from one AsyncStorage value, and a character takes up to 3 bytes. */
const MAX_CHARACTER_COUNT = 650_000;
const MAX_PAGE_COUNT = 2;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function getPriority(query: PersistedQuery): number {
  return query.meta?.persistence === 'always'
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

/** Serialises as many queries as fit, those with the highest priority first. Deleted resources are omitted. */
export function serializeBoundedCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(query => !hasErrorCode(query.state.error, 'not_found'))
    .map(trimQuery)
    .sort((left, right) => getPriority(right) - getPriority(left));

  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      characterCount += queryLength;
      queries.push(query);
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeBoundedCache,
});
