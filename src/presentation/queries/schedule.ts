import {
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  getMonthRange,
  getMonthStart,
  listMonthDates,
  listMonthStarts,
} from '../../domain/calendarRange';
import { buildDaySchedule, type DaySchedule } from '../../domain/daySchedule';
import type { LocalDate } from '../../domain/WallClock';
import { useApi } from '../providers/dependencies';
import { useWallClock } from '../providers/profile';
import { getAppointmentsQueryOptions } from './appointments';
import { useAvailabilityQuery } from './availability';
import { getBlocksQueryOptions } from './blocks';
import { queryKeys } from './queryKeys';

export interface ScheduleQuery {
  /** The days before the first month that has not loaded. */
  days: DaySchedule[];
  isComplete: boolean;
  error: Error | null;
  dataUpdatedAt?: number;
  refetch(): Promise<unknown>;
}

function combineMonths<Item>(results: UseQueryResult<Item[]>[]) {
  return {
    itemsByMonth: results.map(result => result.data),
    error: results.find(result => result.error)?.error,
    dataUpdatedAt: results[0]?.dataUpdatedAt,
  };
}

/** Reads the appointments, blocks and hours of `monthCount` months, from the month of `date`. */
export function useScheduleQuery(
  date: LocalDate,
  monthCount = 1,
): ScheduleQuery {
  const api = useApi();
  const clock = useWallClock();
  const queryClient = useQueryClient();
  const firstMonthStart = getMonthStart(date);
  const monthStarts = useMemo(
    () => listMonthStarts(firstMonthStart, monthCount),
    [firstMonthStart, monthCount],
  );
  const ranges = monthStarts.map(monthStart =>
    getMonthRange(clock, monthStart),
  );
  const availability = useAvailabilityQuery();
  const appointments = useQueries({
    queries: ranges.map(range => getAppointmentsQueryOptions(api, range)),
    combine: combineMonths,
  });
  const blocks = useQueries({
    queries: ranges.map(range => getBlocksQueryOptions(api, range)),
    combine: combineMonths,
  });

  const schedule = useMemo(() => {
    const days: DaySchedule[] = [];
    for (const [index, monthStart] of monthStarts.entries()) {
      const monthAppointments = appointments.itemsByMonth[index];
      const monthBlocks = blocks.itemsByMonth[index];
      if (!availability.data || !monthAppointments || !monthBlocks) {
        return { days, isComplete: false };
      }
      const entries = [...monthBlocks, ...monthAppointments];
      for (const dayDate of listMonthDates(monthStart)) {
        days.push(buildDaySchedule(clock, dayDate, availability.data, entries));
      }
    }
    return { days, isComplete: true };
  }, [
    appointments.itemsByMonth,
    availability.data,
    blocks.itemsByMonth,
    clock,
    monthStarts,
  ]);

  return {
    ...schedule,
    error: appointments.error ?? blocks.error ?? availability.error,
    dataUpdatedAt: appointments.dataUpdatedAt,
    refetch: () =>
      Promise.all(
        [queryKeys.appointments, queryKeys.blocks, queryKeys.availability].map(
          queryKey => queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  };
}

export function useDayScheduleQuery(date: LocalDate) {
  const { days, error } = useScheduleQuery(date);
  return { day: days.find(day => day.date === date), error };
}
