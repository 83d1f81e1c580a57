import type { Schema } from './schema';
import { addDays, type WallClock } from './WallClock';

const WEEK_DAY_COUNT = 7;

/** Returns the requests with a scheduled appointment on or before the seventh day from today. */
export function listComingWeekRequestIds(
  upcomingAppointments: Schema<'Appointment'>[],
  clock: WallClock,
): string[] {
  const lastDate = addDays(clock.getToday(), WEEK_DAY_COUNT);
  const requestIds = upcomingAppointments
    .filter(
      ({ status, startAt }) =>
        status === 'scheduled' && clock.getDate(startAt) <= lastDate,
    )
    .map(appointment => appointment.requestId);
  return [...new Set(requestIds)];
}
