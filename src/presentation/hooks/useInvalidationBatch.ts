import { hashKey, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { invalidateAfterFetches } from '../queries/pageCache';

const BATCH_DELAY_MS = 350;
const MAX_BATCH_DELAY_MS = 2_000;

/** Returns a function that collects stale keys, and refetches each once when the calls pause. */
export function useInvalidationBatch(): (staleKeys: QueryKey[]) => void {
  const queryClient = useQueryClient();
  const [keysByHash] = useState(() => new Map<string, QueryKey>());

  const scheduleFlush = useDebouncedCallback(
    () => {
      keysByHash.forEach(key => invalidateAfterFetches(queryClient, key));
      keysByHash.clear();
    },
    BATCH_DELAY_MS,
    { maxWait: MAX_BATCH_DELAY_MS },
  );

  return useCallback(
    staleKeys => {
      staleKeys.forEach(key => keysByHash.set(hashKey(key), key));
      scheduleFlush();
    },
    [keysByHash, scheduleFlush],
  );
}
