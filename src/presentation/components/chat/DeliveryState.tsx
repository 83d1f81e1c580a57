import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useRetryMessageMutation } from '../../queries/messages';
import { useIsOffline } from '../../store/connectivityStore';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { SendFailure } from './SendFailure';

const STATE_ICONS = { queued: Clock, sent: Check, delivered: CheckCheck };

interface Props {
  message: Schema<'Message'>;
}

function FailedDelivery({ message }: Props) {
  const retry = useRetryMessageMutation(message);
  const isOffline = useIsOffline();
  return (
    <SendFailure
      label={t('chat.message.state.failed')}
      reason={message.failureReason}
    >
      {message.canRetry && (
        <Chip
          label={t('common.retry')}
          isDisabled={isOffline || retry.isPending}
          onPress={retry.mutate}
        />
      )}
    </SendFailure>
  );
}

/** The time and delivery state under a message that the server holds. */
export function DeliveryState({ message }: Props) {
  const clock = useWallClock();
  const time = clock.formatTime(message.createdAt);

  if (message.state === 'received') {
    return <AppText variant="caption">{time}</AppText>;
  }
  if (message.state === 'failed') {
    return <FailedDelivery message={message} />;
  }
  return (
    <>
      <View style={styles.row}>
        <AppText variant="caption">
          {`${time} · ${t(`chat.message.state.${message.state}`)}`}
        </AppText>
        <Icon
          glyph={STATE_ICONS[message.state]}
          color="textSecondary"
          size={13}
        />
      </View>
      {message.nextAttemptAt ? (
        <AppText variant="caption" color="gold" style={styles.nextAttempt}>
          {t('chat.message.nextAttempt', {
            time: clock.formatTime(message.nextAttemptAt),
          })}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nextAttempt: { textAlign: 'right' },
});
