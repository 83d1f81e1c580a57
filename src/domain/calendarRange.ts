import moment from 'moment-timezone';
import { addDays, type LocalDate, type WallClock } from './WallClock';

/** The half-open interval [from, to), as RFC 3339 instants. */
export interface TimeRange {
  from: string;
  to: string;
}

const UPCOMING_DAY_COUNT = 31;

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return moment.utc(date).add(monthOffset, 'months').format('YYYY-MM-01');
}

export function listMonthStarts(
  date: LocalDate,
  monthCount: number,
): LocalDate[] {
  return Array.from({ length: monthCount }, (_, index) =>
    getMonthStart(date, index),
  );
}

export function listMonthDates(date: LocalDate): LocalDate[] {
  const monthStart = getMonthStart(date);
  return Array.from({ length: moment.utc(date).daysInMonth() }, (_, index) =>
    addDays(monthStart, index),
  );
}

export function getDayRange(clock: WallClock, date: LocalDate): TimeRange {
  return {
    from: clock.getInstant(date, 0),
    to: clock.getInstant(addDays(date, 1), 0),
  };
}

export function getMonthRange(clock: WallClock, date: LocalDate): TimeRange {
  return {
    from: clock.getInstant(getMonthStart(date), 0),
    to: clock.getInstant(getMonthStart(date, 1), 0),
  };
}

export function getUpcomingRange(clock: WallClock): TimeRange {
  const today = clock.getToday();
  return {
    from: clock.getInstant(today, 0),
    to: clock.getInstant(addDays(today, UPCOMING_DAY_COUNT), 0),
  };
}
