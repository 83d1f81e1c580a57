import type { DaySchedule, Period } from '../../domain/daySchedule';
import type { OpeningHours } from '../../domain/openingHours';
import type { Schema } from '../../domain/schema';
import type { WallClock } from '../../domain/WallClock';
import { t } from '.';

/** Returns text such as "10:00–12:00". */
export function formatTimeRange(clock: WallClock, period: Period): string {
  return `${clock.formatTime(period.startAt)}–${clock.formatTime(period.endAt)}`;
}

/** Returns text such as "Sitting 2 of 5" within a series, and otherwise the kind. */
export function describeAppointment({
  kind,
  ordinal,
  plannedAppointmentCount,
}: Schema<'Appointment'>): string {
  return ordinal > 0 && plannedAppointmentCount > 1
    ? t('appointments.ordinal', { ordinal, total: plannedAppointmentCount })
    : t(`common.appointmentKind.${kind}`);
}

export function describeBlock({ note }: Schema<'Block'>): string {
  return note
    ? t('calendar.block.rowWithNote', { note })
    : t('calendar.block.row');
}

export function describeHours(clock: WallClock, hours?: OpeningHours): string {
  return hours
    ? t('calendar.day.open', {
        start: clock.formatMinuteOfDay(hours.startMin),
        end: clock.formatMinuteOfDay(hours.endMin),
      })
    : t('calendar.day.off');
}

function toHours(durationMin: number): number {
  return Number((durationMin / 60).toFixed(2));
}

/** Returns text such as "6 of 8 hours booked", "Blocked" or "Open 10:00–18:00". */
export function describeDay(
  clock: WallClock,
  { hours, bookedMin, isBlocked }: DaySchedule,
): string {
  if (bookedMin === 0) {
    return isBlocked ? t('calendar.day.blocked') : describeHours(clock, hours);
  }
  const openMin = hours && !isBlocked ? hours.endMin - hours.startMin : 0;
  return bookedMin > openMin
    ? t('calendar.day.hoursBooked', { count: toHours(bookedMin) })
    : t('calendar.day.shareBooked', {
        booked: toHours(bookedMin),
        count: toHours(openMin),
      });
}
