import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { AppointmentCard } from './AppointmentCard';
import { SeriesActions } from './SeriesActions';

const WINDOW_SIZE = 3;

interface Props {
  request: Schema<'BookingRequest'>;
  /** The appointment that the artist pressed in the calendar. */
  appointmentId?: string;
}

/** Returns the index of `appointmentId`, else of the first scheduled appointment, else the last. */
function findCurrentIndex(
  appointments: Schema<'Appointment'>[],
  appointmentId?: string,
): number {
  const current =
    appointments.find(({ id }) => id === appointmentId) ??
    appointments.find(({ status }) => status === 'scheduled');
  return current ? appointments.indexOf(current) : appointments.length - 1;
}

/** The appointments of a request. A long series opens on the current one and its neighbours. */
export function AppointmentSection({ request, appointmentId }: Props) {
  const { appointments, allowedActions } = request;
  const count = appointments.length;
  // The list is truncated at this count only, so that a newly added appointment is never hidden.
  const [truncatedCount, setTruncatedCount] = useState<number | undefined>(
    count,
  );
  if (count === 0) {
    return null;
  }

  const isTruncated = count === truncatedCount && count > WINDOW_SIZE + 1;
  const currentIndex = findCurrentIndex(appointments, appointmentId);
  const startIndex = Math.max(
    0,
    Math.min(currentIndex - 1, count - WINDOW_SIZE),
  );
  const visibleAppointments = isTruncated
    ? appointments.slice(startIndex, startIndex + WINDOW_SIZE)
    : appointments;

  return (
    <Section title={t('appointments.section.title', { count })}>
      {visibleAppointments.map(appointment => (
        <AppointmentCard
          key={appointment.id}
          appointment={appointment}
          isClientReachable={allowedActions.includes('sendMessage')}
          isExpandedByDefault={appointment === appointments[currentIndex]}
        />
      ))}
      {isTruncated && (
        <Button
          label={t('appointments.section.showAll', { count })}
          variant="secondary"
          isCompact
          onPress={() => setTruncatedCount(undefined)}
        />
      )}
      {allowedActions.includes('addAppointment') && (
        <SeriesActions request={request} />
      )}
    </Section>
  );
}
