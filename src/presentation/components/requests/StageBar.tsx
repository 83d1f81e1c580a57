import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

function Stages({ status }: { status: Schema<'RequestStatus'> }) {
  const isCompleted = status === 'completed';
  const stages: Schema<'RequestStatus'>[] = [
    'new',
    'consultation',
    'slotOffered',
    isCompleted ? 'completed' : 'confirmed',
  ];
  const currentIndex = stages.indexOf(status);
  const reachedStyle = isCompleted ? styles.completed : styles.reached;

  return (
    <View style={styles.stages}>
      {stages.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View
            style={[styles.segment, index <= currentIndex && reachedStyle]}
          />
          <AppText
            variant="caption"
            color={index <= currentIndex ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`common.requestStatus.${stage}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** How far `request` has come, or that it was declined or cancelled. */
export function StageBar({ request }: { request: Schema<'BookingRequest'> }) {
  const { status, declineReason } = request;
  const statusText = t(`common.requestStatus.${status}`);

  if (status === 'declined' || status === 'cancelled') {
    return (
      <Notice
        isWarning
        icon={CircleX}
        title={statusText}
        message={
          declineReason
            ? t('requests.detail.declineReason', { reason: declineReason })
            : t('requests.detail.closed')
        }
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('requests.detail.stage', { status: statusText })}
    >
      <Stages status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: spacing.xs },
  stage: { flex: 1, gap: 6 },
  segment: {
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  reached: { backgroundColor: colors.gold },
  completed: { backgroundColor: colors.success },
});
