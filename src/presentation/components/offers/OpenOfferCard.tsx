import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { useWithdrawOffer } from '../../queries/slotOffers';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function OpenOfferCard({ offer }: { offer: Schema<'SlotOffer'> }) {
  const clock = useWallClock();
  const { withdrawOffer, isPending } = useWithdrawOffer(offer.requestId);
  const duration = formatDuration(offer.durationMin);

  return (
    <Card variant="selected" style={styles.card}>
      <View style={styles.line}>
        <Icon glyph={CalendarClock} color="gold" size={16} />
        <AppText variant="label" color="gold" style={styles.text}>
          {offer.appointmentId
            ? t('requests.openOffer.rescheduleTitle', { duration })
            : t('requests.openOffer.title', { duration })}
        </AppText>
      </View>
      <View style={styles.starts}>
        {offer.starts.map(startAt => (
          <AppText key={startAt} variant="bodyStrong">
            {clock.formatDateTime(startAt)}
          </AppText>
        ))}
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" style={styles.text}>
          {t('requests.openOffer.expiry', {
            time: clock.formatDateTime(offer.expiresAt),
          })}
        </AppText>
        <Button
          label={t('requests.openOffer.withdraw')}
          variant="link"
          isCompact
          isBusy={isPending}
          needsConnection
          onPress={() => withdrawOffer(offer.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  starts: { gap: 2, marginTop: spacing.sm },
});
