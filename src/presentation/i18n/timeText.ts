import {
  addDays,
  getDurationMin,
  getTimezoneCity,
  type Instant,
  type WallClock,
} from '../../domain/WallClock';
import { t } from '.';

/** Returns text such as "45 min", "3 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) {
    return t('common.time.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.time.hours', { hours })
    : t('common.time.hoursAndMinutes', { hours, minutes });
}

/** Returns text such as "Berlin time". */
export function formatTimezone(timezone: string): string {
  return t('common.time.zone', { city: getTimezoneCity(timezone) });
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date. */
export function formatRelativeDate(clock: WallClock, instant: Instant): string {
  const today = clock.getToday();
  switch (clock.getDate(instant)) {
    case today:
      return t('common.time.today');
    case addDays(today, -1):
      return t('common.time.yesterday');
    case addDays(today, 1):
      return t('common.time.tomorrow');
    default:
      return clock.formatDate(instant);
  }
}

/** Returns the age of a list row, such as "12 min", "2 h", "Yesterday" or "5 Jan". */
export function formatAge(clock: WallClock, instant: Instant): string {
  const ageMin = getDurationMin(instant, Date.now());
  const date = clock.getDate(instant);
  const today = clock.getToday();
  if (ageMin < 1) {
    return t('common.time.now');
  }
  if (ageMin < 60) {
    return formatDuration(ageMin);
  }
  if (date === today) {
    return t('common.time.hours', { hours: Math.floor(ageMin / 60) });
  }
  if (date === addDays(today, -1)) {
    return t('common.time.yesterday');
  }
  return clock.formatPattern(
    instant,
    date > addDays(today, -300) ? 'D MMM' : 'MMM YYYY',
  );
}
