import { type DaySchedule, isAppointment } from './daySchedule';
import type { LocalDate, WallClock } from './WallClock';

/** Returns the days from `firstDate` that have entries. A block appears on its first listed day only. */
export function listAgendaDays(
  clock: WallClock,
  days: DaySchedule[],
  firstDate: LocalDate,
): Pick<DaySchedule, 'date' | 'entries'>[] {
  return days
    .filter(({ date }) => date >= firstDate)
    .map(({ date, entries }) => ({
      date,
      entries: entries.filter(
        entry =>
          isAppointment(entry) ||
          date === firstDate ||
          date === clock.getDate(entry.startAt),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
}
