import { getDayRange } from './calendarRange';
import { isBefore, type Period } from './daySchedule';
import { addDays, type LocalDate, type WallClock } from './WallClock';

/** A block as the form edits it. With `isAllDay`, only the dates count, and both are inclusive. */
export interface BlockPeriodValues extends Period {
  isAllDay: boolean;
}

/** The times that show when `isAllDay` is turned off. */
const DEFAULT_START_MIN = 720;
const DEFAULT_END_MIN = 780;

export function createAllDayValues(
  clock: WallClock,
  firstDate: LocalDate,
  lastDate: LocalDate,
): BlockPeriodValues {
  return {
    isAllDay: true,
    startAt: clock.getInstant(firstDate, DEFAULT_START_MIN),
    endAt: clock.getInstant(
      lastDate < firstDate ? firstDate : lastDate,
      DEFAULT_END_MIN,
    ),
  };
}

/** Compares instants, because a clock change can make a day start at 01:00. */
function isDayStart(clock: WallClock, instant: string): boolean {
  return !isBefore(clock.getInstant(clock.getDate(instant), 0), instant);
}

export function toBlockPeriodValues(
  clock: WallClock,
  { startAt, endAt }: Period,
): BlockPeriodValues {
  if (isDayStart(clock, startAt) && isDayStart(clock, endAt)) {
    const lastDate = addDays(clock.getDate(endAt), -1);
    return createAllDayValues(clock, clock.getDate(startAt), lastDate);
  }
  return { isAllDay: false, startAt, endAt };
}

export function toBlockPeriod(
  clock: WallClock,
  { isAllDay, startAt, endAt }: BlockPeriodValues,
): Period {
  if (!isAllDay) {
    return { startAt, endAt };
  }
  return {
    startAt: getDayRange(clock, clock.getDate(startAt)).from,
    endAt: getDayRange(clock, clock.getDate(endAt)).to,
  };
}
