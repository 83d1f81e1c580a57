import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import type { LocalDate } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { describeAppointment } from '../../i18n/appointmentText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Thumbnail } from '../common/Thumbnail';
import { ReadinessBadges } from './ReadinessBadges';
import { TimeColumn } from './TimeColumn';

interface Props {
  appointment: Schema<'Appointment'>;
  date: LocalDate;
}

function formatSubtitle(appointment: Schema<'Appointment'>): string {
  const { kind, plannedAppointmentCount, placement, sizeCm } = appointment;
  const pieceText = [placement, sizeCm && t('requests.size', { size: sizeCm })]
    .filter(Boolean)
    .join(' · ');
  return kind === 'tattoo' && plannedAppointmentCount === 1 && pieceText
    ? pieceText
    : describeAppointment(appointment);
}

export function AppointmentRow({ appointment, date }: Props) {
  const navigation = useNavigation();
  const { requestId, clientName, thumbnailUrl, isNoShow } = appointment;

  return (
    <Card
      onPress={() =>
        navigation.navigate('RequestDetail', {
          requestId,
          appointmentId: appointment.id,
        })
      }
      style={styles.row}
    >
      <TimeColumn period={appointment} date={date} isMuted={isNoShow} />
      <Thumbnail url={thumbnailUrl} name={clientName} size={52} />
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {clientName}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {formatSubtitle(appointment)}
          </AppText>
        </View>
        <View style={styles.badges}>
          <ReadinessBadges appointment={appointment} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  // The badges wrap under the text when both do not fit on one line.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
