import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState } from 'react';
import { View } from 'react-native';
import { isConsentWarning } from '../../../domain/consentState';
import type { Schema } from '../../../domain/schema';
import { getDurationMin } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { describeAppointment } from '../../i18n/appointmentText';
import { formatDuration } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { ScheduledSendList } from '../automations/ScheduledSendList';
import { DisclosureRow } from '../common/DisclosureRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentStatusBadge } from './AppointmentStatusBadge';

interface Props {
  appointment: Schema<'Appointment'>;
  isClientReachable: boolean;
  /** Applies until the artist expands or collapses the card. */
  isExpandedByDefault: boolean;
}

function ConsentRow({ appointment }: Pick<Props, 'appointment'>) {
  const navigation = useNavigation();
  const { consentState, consentRecordId: recordId } = appointment;
  return (
    <ListRow
      title={t('appointments.consent.title')}
      icon={FilePen}
      value={t(`appointments.consent.${consentState}`)}
      isDestructive={isConsentWarning(consentState)}
      onPress={
        recordId
          ? () => navigation.navigate('ConsentRecord', { recordId })
          : undefined
      }
    />
  );
}

function ScheduledSendsRow({ appointment }: Pick<Props, 'appointment'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DisclosureRow
        title={t('appointments.section.automatedMessages')}
        icon={BellRing}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ScheduledSendList appointment={appointment} />}
    </>
  );
}

export function AppointmentCard({
  appointment,
  isClientReachable,
  isExpandedByDefault,
}: Props) {
  const clock = useWallClock();
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  const { startAt, endAt, status, consentState, consentRecordId } = appointment;
  const hasConsentRow =
    consentRecordId !== undefined ||
    (consentState === 'unsigned' && status !== 'cancelled');

  return (
    <ListGroup>
      <View>
        <DisclosureRow
          title={clock.formatDateTime(startAt)}
          subtitle={`${describeAppointment(appointment)} · ${formatDuration(getDurationMin(startAt, endAt))}`}
          accessory={<AppointmentStatusBadge appointment={appointment} />}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <AppointmentActions
            appointment={appointment}
            isClientReachable={isClientReachable}
          />
        )}
      </View>
      {isExpanded && hasConsentRow && <ConsentRow appointment={appointment} />}
      {isExpanded && <ScheduledSendsRow appointment={appointment} />}
    </ListGroup>
  );
}
