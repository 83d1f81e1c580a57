import { getDayRange } from './calendarRange';
import {
  DEFAULT_OPENING_HOURS,
  findOpeningHours,
  type OpeningHours,
} from './openingHours';
import type { Schema } from './schema';
import {
  addMinutes,
  getDurationMin,
  type LocalDate,
  MINUTES_PER_DAY,
  type WallClock,
} from './WallClock';

/** The half-open interval [startAt, endAt), as RFC 3339 instants. */
export interface Period {
  startAt: string;
  endAt: string;
}

export type ScheduleEntry = Schema<'Appointment'> | Schema<'Block'>;

export interface DaySchedule {
  date: LocalDate;
  /** Undefined on a day off. */
  hours?: OpeningHours;
  /** The entries that overlap the day, ordered by start. */
  entries: ScheduleEntry[];
  bookedMin: number;
  /** The time that is kept free before and after each appointment. */
  bufferMin: number;
  /** Whether blocks cover all of `hours`, or all of a day off. */
  isBlocked: boolean;
}

const WHOLE_DAY: OpeningHours = { startMin: 0, endMin: MINUTES_PER_DAY };
const SUGGESTION_STEP_MIN = 30;

export function isAppointment(
  entry: ScheduleEntry,
): entry is Schema<'Appointment'> {
  return 'requestId' in entry;
}

/** A no-show stays in the calendar, but its time can be booked again. */
export function isTimeReserved(entry: ScheduleEntry): boolean {
  return !isAppointment(entry) || !entry.isNoShow;
}

export function isBefore(first: string, second: string): boolean {
  return Date.parse(first) < Date.parse(second);
}

export function hasOverlap(first: Period, second: Period): boolean {
  return (
    isBefore(first.startAt, second.endAt) &&
    isBefore(second.startAt, first.endAt)
  );
}

function compareStarts(first: Period, second: Period): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Returns the part of `period` that falls on `date`. */
export function clipToDay(
  clock: WallClock,
  { startAt, endAt }: Period,
  date: LocalDate,
): Period & { isWholeDay: boolean } {
  const { from, to } = getDayRange(clock, date);
  const startsInside = isBefore(from, startAt);
  const endsInside = isBefore(endAt, to);
  return {
    startAt: startsInside ? startAt : from,
    endAt: endsInside ? endAt : to,
    isWholeDay: !startsInside && !endsInside,
  };
}

function toPeriod(
  clock: WallClock,
  date: LocalDate,
  hours: OpeningHours,
): Period {
  return {
    startAt: clock.getInstant(date, hours.startMin),
    endAt: clock.getInstant(date, hours.endMin),
  };
}

function padPeriod({ startAt, endAt }: Period, paddingMin: number): Period {
  return {
    startAt: addMinutes(startAt, -paddingMin),
    endAt: addMinutes(endAt, paddingMin),
  };
}

/** Returns the first start from `earliestAt` at which `durationMin` overlaps none of `sortedPeriods`. */
function findGapStart(
  sortedPeriods: Period[],
  earliestAt: string,
  durationMin: number,
): string {
  let startAt = earliestAt;
  for (const period of sortedPeriods) {
    if (
      hasOverlap(period, { startAt, endAt: addMinutes(startAt, durationMin) })
    ) {
      startAt = period.endAt;
    }
  }
  return startAt;
}

export function buildDaySchedule(
  clock: WallClock,
  date: LocalDate,
  availability: Schema<'Availability'>,
  allEntries: ScheduleEntry[],
): DaySchedule {
  const hours = findOpeningHours(availability, date);
  const dayPeriod = toPeriod(clock, date, WHOLE_DAY);
  const entries = allEntries
    .filter(entry => hasOverlap(entry, dayPeriod))
    .sort(compareStarts);
  const bookedMin = entries
    .filter(isAppointment)
    .filter(isTimeReserved)
    .map(entry => clipToDay(clock, entry, date))
    .reduce((sum, part) => sum + getDurationMin(part.startAt, part.endAt), 0);
  const openPeriod = hours ? toPeriod(clock, date, hours) : dayPeriod;
  const firstUnblockedAt = findGapStart(
    entries.filter(entry => !isAppointment(entry)),
    openPeriod.startAt,
    1,
  );
  const isBlocked = !isBefore(firstUnblockedAt, openPeriod.endAt);
  const { bufferMin } = availability;
  return { date, hours, entries, bookedMin, bufferMin, isBlocked };
}

export function isWithinHours(
  clock: WallClock,
  { date, hours }: DaySchedule,
  period: Period,
): boolean {
  if (!hours) {
    return false;
  }
  const { startAt, endAt } = toPeriod(clock, date, hours);
  return !isBefore(period.startAt, startAt) && !isBefore(endAt, period.endAt);
}

/** Returns the start that a booking form opens with: the first gap after opening time and after now. */
export function suggestStart(
  clock: WallClock,
  {
    date,
    entries,
    bufferMin,
    hours = DEFAULT_OPENING_HOURS,
  }: Pick<DaySchedule, 'date' | 'entries' | 'bufferMin' | 'hours'>,
  durationMin: number,
): string {
  const elapsedMin =
    date === clock.getToday() ? clock.getMinuteOfDay(Date.now()) : 0;
  const nextStepMin =
    Math.ceil(elapsedMin / SUGGESTION_STEP_MIN) * SUGGESTION_STEP_MIN;
  const earliestAt = clock.getInstant(
    date,
    Math.max(hours.startMin, nextStepMin),
  );
  const busyPeriods = entries
    .filter(isTimeReserved)
    .map(entry => (isAppointment(entry) ? padPeriod(entry, bufferMin) : entry))
    .sort(compareStarts);
  const gapStartAt = findGapStart(busyPeriods, earliestAt, durationMin);
  return clock.getDate(gapStartAt) === date ? gapStartAt : earliestAt;
}
