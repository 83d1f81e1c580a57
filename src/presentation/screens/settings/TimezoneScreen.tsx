import { WallClock } from '../../../domain/WallClock';
import { EditorScreen } from '../../components/common/EditorScreen';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { TimezoneField } from '../../components/settings/TimezoneField';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import { useProfile } from '../../providers/profile';
import { useUpcomingAppointmentsQuery } from '../../queries/appointments';
import { useUpdateProfileMutation } from '../../queries/profile';

/** Shows the next appointment in the saved time zone and in `selectedTimezone`. */
function AppointmentComparison({
  selectedTimezone,
}: {
  selectedTimezone: string;
}) {
  const { timezone: savedTimezone, clockFormat } = useProfile();
  const appointment = useUpcomingAppointmentsQuery().data?.find(
    ({ status, startAt }) =>
      status === 'scheduled' && Date.parse(startAt) > Date.now(),
  );
  if (!appointment || selectedTimezone === savedTimezone) {
    return null;
  }
  return (
    <Section
      title={t('settings.timezone.nextAppointment', {
        name: appointment.clientName,
      })}
    >
      <ListGroup>
        {[savedTimezone, selectedTimezone].map(timezone => (
          <ListRow
            key={timezone}
            title={formatTimezone(timezone)}
            value={new WallClock(timezone, clockFormat).formatDateTime(
              appointment.startAt,
            )}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TimezoneScreen() {
  const { timezone } = useProfile();
  const updateProfile = useUpdateProfileMutation();
  return (
    <EditorScreen
      title={t('settings.timezone.label')}
      initialValues={{ timezone }}
      onSave={async values => {
        await updateProfile.mutateAsync(values);
        return t('settings.timezone.saved');
      }}
    >
      {({ values }) => (
        <>
          <TimezoneField />
          <Notice
            title={t('settings.timezone.noticeTitle')}
            message={t('settings.timezone.notice')}
          />
          <AppointmentComparison selectedTimezone={values.timezone} />
        </>
      )}
    </EditorScreen>
  );
}
