import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { getMonthRange, listMonthStarts } from '../../domain/calendarRange';
import type { WallClock } from '../../domain/WallClock';
import { getAppointmentsQueryOptions } from './appointments';
import { getAvailabilityQueryOptions } from './availability';
import { getBlocksQueryOptions } from './blocks';

/** The number of months that the agenda opens with, and adds at a time. */
export const AGENDA_MONTH_COUNT = 2;

/** Caches what the month and agenda views read when they open on today. */
export function prefetchCalendar(
  queryClient: QueryClient,
  api: ApiClient,
  clock: WallClock,
): Promise<unknown> {
  const ranges = listMonthStarts(clock.getToday(), AGENDA_MONTH_COUNT).map(
    monthStart => getMonthRange(clock, monthStart),
  );
  return Promise.all([
    queryClient.prefetchQuery(getAvailabilityQueryOptions(api)),
    ...ranges.flatMap(range => [
      queryClient.prefetchQuery(getAppointmentsQueryOptions(api, range)),
      queryClient.prefetchQuery(getBlocksQueryOptions(api, range)),
    ]),
  ]);
}
