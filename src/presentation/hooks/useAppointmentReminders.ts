import { useEffect } from 'react';
import type { LocalReminder } from '../../domain/device/PushGateway';
import type { Schema } from '../../domain/schema';
import { addMinutes, type WallClock } from '../../domain/WallClock';
import { t } from '../i18n';
import { useServices } from '../providers/dependencies';
import { useWallClock } from '../providers/profile';
import { useUpcomingAppointmentsQuery } from '../queries/appointments';
import { useNotificationPreferencesQuery } from '../queries/notificationPreferences';

function buildReminder(
  clock: WallClock,
  appointment: Schema<'Appointment'>,
  leadMin: number,
): LocalReminder {
  const { id, requestId, clientName, startAt, kind, placement } = appointment;
  return {
    id,
    requestId,
    title: t('notifications.reminder.title', {
      name: clientName,
      time: clock.formatTime(startAt),
    }),
    body: [
      clock.formatDate(startAt),
      t(`common.appointmentKind.${kind}`),
      placement,
    ]
      .filter(Boolean)
      .join(' · '),
    dueAt: addMinutes(startAt, -leadMin),
  };
}

/** Keeps one local notification scheduled ahead of each upcoming appointment. */
export function useAppointmentReminders(hasPermission: boolean): void {
  const { crashReporter, pushGateway } = useServices();
  const clock = useWallClock();
  const appointments = useUpcomingAppointmentsQuery().data;
  const leadMin =
    useNotificationPreferencesQuery().data?.appointmentReminderMin;

  useEffect(() => {
    if (!hasPermission || !appointments || leadMin === undefined) {
      return;
    }
    const reminders = appointments
      .filter(({ status }) => status === 'scheduled' && leadMin > 0)
      .map(appointment => buildReminder(clock, appointment, leadMin))
      .filter(({ dueAt }) => Date.parse(dueAt) > Date.now());
    pushGateway
      .scheduleReminders(reminders)
      .catch(error => crashReporter.reportError(error));
  }, [appointments, clock, crashReporter, hasPermission, leadMin, pushGateway]);
}
