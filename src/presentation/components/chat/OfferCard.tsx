import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { useWithdrawOffer } from '../../queries/slotOffers';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface Props {
  offer: Schema<'SlotOffer'>;
}

function OfferedStart({ offer, startAt }: Props & { startAt: string }) {
  const clock = useWallClock();
  const isChosen = startAt === offer.chosenStart;
  const color = isChosen || offer.state === 'open' ? 'text' : 'textSecondary';
  return (
    <View style={styles.line}>
      <AppText color={color} style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {clock.formatDate(startAt)}
        </AppText>
        {` · ${clock.formatTime(startAt)}`}
      </AppText>
      {isChosen && <Icon glyph={CircleCheck} color="success" size={16} />}
    </View>
  );
}

function OpenOfferActions({ offer }: Props) {
  const clock = useWallClock();
  const { withdrawOffer, isPending } = useWithdrawOffer(offer.requestId);
  return (
    <>
      <AppText variant="secondary" style={styles.text}>
        {t('chat.offer.expires', {
          day: clock.formatPattern(offer.expiresAt, 'ddd'),
          time: clock.formatTime(offer.expiresAt),
        })}
      </AppText>
      <Button
        label={t('chat.offer.withdraw')}
        variant="link"
        isCompact
        isBusy={isPending}
        needsConnection
        onPress={() => withdrawOffer(offer.id)}
      />
    </>
  );
}

export function OfferCard({ offer }: Props) {
  const accentColor = offer.state === 'open' ? 'gold' : 'textSecondary';
  return (
    <Card
      variant={offer.state === 'open' ? 'selected' : 'solid'}
      style={styles.card}
    >
      <View style={[styles.line, styles.title]}>
        <Icon glyph={CalendarClock} color={accentColor} size={16} />
        <AppText variant="label" color={accentColor} style={styles.text}>
          {t('chat.offer.title', {
            count: offer.starts.length,
            duration: formatDuration(offer.durationMin),
          })}
        </AppText>
      </View>
      {offer.starts.map(startAt => (
        <OfferedStart key={startAt} offer={offer} startAt={startAt} />
      ))}
      <View style={[styles.line, styles.footer]}>
        {offer.state === 'open' ? (
          <OpenOfferActions offer={offer} />
        ) : (
          <Badge
            label={t(`chat.offer.state.${offer.state}`)}
            tone={offer.state === 'picked' ? 'success' : 'neutral'}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { marginBottom: spacing.sm },
  text: { flex: 1 },
  footer: { minHeight: sizes.touchTarget },
});
