import moment from 'moment-timezone';
import type { Schema } from './schema';

/** An RFC 3339 string, epoch milliseconds, or a `LocalDate`, which stands for its first instant. */
export type Instant = string | number;

/** A calendar date as YYYY-MM-DD. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTES_PER_DAY = 1440;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function addMinutes(instant: Instant, minuteCount: number): string {
  return moment(instant).add(minuteCount, 'minutes').toISOString();
}

export function getDurationMin(startAt: Instant, endAt: Instant): number {
  return moment(endAt).diff(startAt, 'minutes');
}

/** Returns "Los Angeles" for "America/Los_Angeles". */
export function getTimezoneCity(timezone: string): string {
  return timezone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Converts and formats instants in the artist's time zone, whatever the zone of the phone. */
export class WallClock {
  private readonly timePattern: string;

  constructor(
    readonly timezone: string,
    clockFormat: Schema<'ClockFormat'>,
  ) {
    this.timePattern = clockFormat === 'h12' ? 'h:mm A' : 'HH:mm';
  }

  getDate(instant: Instant): LocalDate {
    return this.formatPattern(instant, LOCAL_DATE_FORMAT);
  }

  getToday(): LocalDate {
    return this.getDate(Date.now());
  }

  getMinuteOfDay(instant: Instant): number {
    const local = moment.tz(instant, this.timezone);
    return local.hours() * 60 + local.minutes();
  }

  /** Returns the instant at which the clock shows `minuteOfDay`, from 0 to 1440, on `date`. */
  getInstant(date: LocalDate, minuteOfDay: number): string {
    const wallTime = moment
      .utc(date)
      .add(minuteOfDay, 'minutes')
      .format('YYYY-MM-DDTHH:mm');
    return moment.tz(wallTime, this.timezone).toISOString();
  }

  /** `pattern` is a moment format, such as "dddd D". */
  formatPattern(instant: Instant, pattern: string): string {
    return moment.tz(instant, this.timezone).format(pattern);
  }

  /** Returns text such as "Mon 11 Jan", with the year unless it is the current one. */
  formatDate(instant: Instant): string {
    const isCurrentYear = moment
      .tz(instant, this.timezone)
      .isSame(Date.now(), 'year');
    return this.formatPattern(
      instant,
      isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY',
    );
  }

  formatTime(instant: Instant): string {
    return this.formatPattern(instant, this.timePattern);
  }

  /** Returns text such as "Mon 11 Jan, 14:00". */
  formatDateTime(instant: Instant): string {
    return `${this.formatDate(instant)}, ${this.formatTime(instant)}`;
  }

  formatMinuteOfDay(minuteOfDay: number): string {
    return moment.utc(0).add(minuteOfDay, 'minutes').format(this.timePattern);
  }
}
