import type { Schema } from './schema';

/** Returns when the client last asked for a touch-up, in epoch milliseconds. */
export function findTouchUpRequestTime(
  photos: Schema<'HealedPhoto'>[],
): number | undefined {
  const requestTimes = photos
    .filter(photo => photo.isTouchUpRequested)
    .map(photo => Date.parse(photo.createdAt));
  return requestTimes.length > 0 ? Math.max(...requestTimes) : undefined;
}

/** Returns a touch-up that starts after `requestedAt` and was neither cancelled nor missed. */
export function findTouchUpAppointment(
  appointments: Schema<'Appointment'>[],
  requestedAt: number,
): Schema<'Appointment'> | undefined {
  return appointments.find(
    ({ kind, status, isNoShow, startAt }) =>
      kind === 'touchUp' &&
      status !== 'cancelled' &&
      !isNoShow &&
      Date.parse(startAt) > requestedAt,
  );
}
