import moment from 'moment-timezone';
import type { Schema } from './schema';
import { type LocalDate, MINUTES_PER_DAY } from './WallClock';

/** Minutes after midnight. */
export interface OpeningHours {
  startMin: number;
  endMin: number;
}

export const DEFAULT_OPENING_HOURS: OpeningHours = {
  startMin: 600,
  endMin: 1080,
};

export function copyHours({ startMin, endMin }: OpeningHours): OpeningHours {
  return { startMin, endMin };
}

/** Returns the hours that apply on `date`, or undefined on a day off. */
export function findOpeningHours(
  { rules, dateOverrides }: Schema<'Availability'>,
  date: LocalDate,
): OpeningHours | undefined {
  const weekday = moment.utc(date).day();
  const hours =
    dateOverrides.find(override => override.date === date) ??
    rules.find(rule => rule.weekday === weekday);
  return hours && copyHours(hours);
}

/** Sets `startMin`. If it reaches `hours.endMin`, the end moves to keep the length, up to midnight. */
export function moveOpeningTime(
  hours: OpeningHours,
  startMin: number,
): OpeningHours {
  const endMin =
    startMin < hours.endMin
      ? hours.endMin
      : Math.min(MINUTES_PER_DAY, startMin + hours.endMin - hours.startMin);
  return { startMin, endMin };
}
