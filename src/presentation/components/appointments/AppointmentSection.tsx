import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { AppointmentCard } from './AppointmentCard';
import { SeriesActions } from './SeriesActions';

const WINDOW_SIZE = 3;

/** Returns the index of the first scheduled appointment, or of the last when all are closed. */
function findCurrentIndex(appointments: Schema<'Appointment'>[]): number {
  const index = appointments.findIndex(({ status }) => status === 'scheduled');
  return index === -1 ? appointments.length - 1 : index;
}

/** The appointments of a request. A long series opens on the current one and its neighbours. */
export function AppointmentSection({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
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
  const currentIndex = findCurrentIndex(appointments);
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
