import { object, string } from 'yup';
import { addMinutes, getDurationMin } from '../../../domain/WallClock';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import {
  AppointmentTimeFields,
  type AppointmentTimeValues,
} from '../../components/appointments/AppointmentTimeFields';
import { NotifyClientField } from '../../components/appointments/NotifyClientField';
import { UnreachableClientNotice } from '../../components/appointments/UnreachableClientNotice';
import { EditorScreen } from '../../components/common/EditorScreen';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import type { RouteProps } from '../../navigation/routes';
import { useWallClock } from '../../providers/profile';
import { useRescheduleAppointmentMutation } from '../../queries/appointments';

function createRescheduleSchema(current: AppointmentTimeValues) {
  return object({
    startAt: string()
      .required()
      .test(
        'changed',
        t('appointments.reschedule.unchanged'),
        (startAt, { parent }) =>
          Date.parse(startAt) !== Date.parse(current.startAt) ||
          parent.durationMin !== current.durationMin,
      ),
  });
}

export function RescheduleScreen({ route }: RouteProps<'Reschedule'>) {
  const { appointment, isClientReachable } = route.params;
  const clock = useWallClock();
  const reschedule = useRescheduleAppointmentMutation(appointment);
  const currentTime = {
    startAt: appointment.startAt,
    durationMin: getDurationMin(appointment.startAt, appointment.endAt),
  };

  return (
    <EditorScreen
      title={t('appointments.actions.reschedule')}
      subtitle={`${appointment.clientName} · ${formatTimezone(clock.timezone)}`}
      submitLabel={t('appointments.reschedule.submit')}
      initialValues={{ ...currentTime, notifyClient: isClientReachable }}
      validationSchema={createRescheduleSchema(currentTime)}
      onSave={async ({ startAt, durationMin, notifyClient }) => {
        await reschedule.mutateAsync({
          startAt,
          endAt: addMinutes(startAt, durationMin),
          notifyClient,
        });
        return t('appointments.reschedule.done', {
          time: clock.formatDateTime(startAt),
        });
      }}
    >
      {() => (
        <>
          <AppointmentSummary
            appointment={appointment}
            caption={t('appointments.reschedule.current')}
          />
          <AppointmentTimeFields appointmentId={appointment.id} />
          {isClientReachable ? (
            <NotifyClientField
              enabledText={t('appointments.notification.rescheduleOn')}
            />
          ) : (
            <UnreachableClientNotice />
          )}
        </>
      )}
    </EditorScreen>
  );
}
