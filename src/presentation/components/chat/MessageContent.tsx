import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { DeliveryState } from './DeliveryState';
import { MessageBubble } from './MessageBubble';
import { OfferCard } from './OfferCard';

/** Names the origin of a message that neither the artist nor the client typed. */
function getOriginLabel(message: Schema<'Message'>): string | undefined {
  if (message.senderAddress) {
    return t('chat.message.otherSender', { address: message.senderAddress });
  }
  if (message.automationKind) {
    return t('chat.message.automated', {
      name: t(`automations.kind.${message.automationKind}`),
    });
  }
  if (message.kind === 'receipt' || message.kind === 'status') {
    return t('chat.message.automated', {
      name: t(`chat.message.${message.kind}`),
    });
  }
  return undefined;
}

export function MessageContent({ message }: { message: Schema<'Message'> }) {
  const originLabel = getOriginLabel(message);
  return (
    <>
      {originLabel ? (
        <AppText variant="captionStrong" color="textSecondary">
          {originLabel}
        </AppText>
      ) : null}
      {message.offer ? (
        <View style={styles.offer}>
          <OfferCard offer={message.offer} />
        </View>
      ) : (
        <MessageBubble
          direction={message.direction}
          body={message.body}
          imageUrl={message.imageUrl}
          thumbnailUrl={message.thumbnailUrl}
          isPlaceholder={message.kind === 'unsupported'}
        />
      )}
      <DeliveryState message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  offer: { width: 264, maxWidth: '100%' },
});
