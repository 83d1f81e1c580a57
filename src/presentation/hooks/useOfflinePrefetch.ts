import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { listComingWeekRequestIds } from '../../domain/comingWeek';
import type { ImageCache } from '../../domain/device/Services';
import { useApi, useServices } from '../providers/dependencies';
import { useWallClock } from '../providers/profile';
import { useUpcomingAppointmentsQuery } from '../queries/appointments';
import { prefetchCalendar } from '../queries/calendarPrefetch';
import { prefetchLists, prefetchRequest } from '../queries/offlinePrefetch';
import { useRequestCountsQuery } from '../queries/requestCounts';
import { useIsOffline } from '../store/connectivityStore';

/** Lets the visible screen load first, and merges a burst of changes into one run. */
const PREFETCH_DELAY_MS = 1_500;
const MAX_PREFETCH_DELAY_MS = 30_000;

/** Downloads one image at a time. The next run retries any that failed. */
async function prefetchImages(
  imageCache: ImageCache,
  urls: string[],
  signal: AbortSignal,
): Promise<void> {
  for (const url of new Set(urls)) {
    if (signal.aborted) {
      return;
    }
    await Promise.allSettled([imageCache.prefetchImage(url)]);
  }
}

/** Keeps Requests, Chats, Calendar and the details and photos of the coming week on the phone. */
export function useOfflinePrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const clock = useWallClock();
  const { imageCache } = useServices();
  const isOffline = useIsOffline();
  const appointmentsQuery = useUpcomingAppointmentsQuery();
  const countsQuery = useRequestCountsQuery();
  const controllerRef = useRef<AbortController>(undefined);

  const schedulePrefetch = useDebouncedCallback(
    async () => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;

      const requestIds = listComingWeekRequestIds(
        appointmentsQuery.data ?? [],
        clock,
      );
      prefetchCalendar(queryClient, api, clock);
      const imageUrls = await Promise.all([
        ...requestIds.map(id => prefetchRequest(queryClient, api, id)),
        prefetchLists(queryClient, api),
      ]);
      await prefetchImages(imageCache, imageUrls.flat(), signal);
    },
    PREFETCH_DELAY_MS,
    { maxWait: MAX_PREFETCH_DELAY_MS },
  );

  // These queries refetch after each booking change, message, reconnection and return to the app.
  const updatedAt = Math.max(
    appointmentsQuery.dataUpdatedAt,
    countsQuery.dataUpdatedAt,
  );

  useEffect(() => {
    if (!isOffline) {
      schedulePrefetch();
    }
  }, [isOffline, updatedAt, schedulePrefetch]);

  useEffect(
    () => () => {
      schedulePrefetch.cancel();
      controllerRef.current?.abort();
    },
    [schedulePrefetch],
  );
}
