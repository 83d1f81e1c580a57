import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';

/** The status changes of `request`, newest first, down to its creation. */
export function HistorySection({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const clock = useWallClock();
  const events = [
    {
      id: request.id,
      at: request.submittedAt,
      text: t(`requests.history.source.${request.source}`),
    },
    ...request.statusChanges.map(({ id, at, to }) => ({
      id,
      at,
      text: t(`requests.history.status.${to}`),
    })),
  ].reverse();

  return (
    <Section title={t('requests.history.title')}>
      {events.map(({ id, at, text }, index) => (
        <View key={id} accessible style={styles.event}>
          <View style={[styles.dot, index === 0 && styles.latestDot]} />
          <AppText variant="secondary" color="text" style={styles.text}>
            {text}
          </AppText>
          <AppText variant="secondary">
            {formatRelativeDate(clock, at)}, {clock.formatTime(at)}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 2,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  latestDot: { backgroundColor: colors.gold },
  text: { flex: 1 },
});
