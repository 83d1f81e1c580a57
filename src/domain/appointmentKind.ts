import type { Schema } from './schema';

/** Returns the default kind of a further appointment: a touch-up once every planned one is completed. */
export function suggestAppointmentKind({
  appointments,
  plannedAppointmentCount,
}: Schema<'BookingRequest'>): Schema<'AppointmentKind'> {
  const completedCount = appointments.filter(
    ({ kind, status }) => kind === 'tattoo' && status === 'completed',
  ).length;
  return completedCount >= plannedAppointmentCount ? 'touchUp' : 'tattoo';
}
