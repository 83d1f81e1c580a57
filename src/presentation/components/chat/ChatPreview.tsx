import { StyleSheet } from 'react-native';
import { isDraftEmpty } from '../../../domain/chat';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useChatDraft } from '../../store/chatDraftStore';
import { useOutboxMessages, useSendProgress } from '../../store/outboxStore';
import type { ColorName } from '../../theme';
import { AppText } from '../common/AppText';

const PREVIEW_COLORS = {
  failed: 'danger',
  unread: 'text',
  draft: 'gold',
  received: 'textSecondary',
  own: 'textSecondary',
  automated: 'textSecondary',
} satisfies Record<string, ColorName>;

interface Preview {
  kind: keyof typeof PREVIEW_COLORS;
  text: string;
}

function getMessagePreview(message: Schema<'MessagePreview'>): Preview {
  const text =
    message.kind === 'offer' ? t('chat.offer.preview') : message.body;
  if (message.direction === 'in') {
    return { kind: 'received', text };
  }
  if (message.state === 'failed') {
    return { kind: 'failed', text };
  }
  const isOwn = message.kind === 'chat' || message.kind === 'offer';
  return { kind: isOwn ? 'own' : 'automated', text };
}

/** Chooses what most needs attention: an unsent message, an unread reply, a draft or the last message. */
function usePreview(chat: Schema<'Chat'>): Preview {
  const draft = useChatDraft(chat.requestId);
  const [unsent] = useOutboxMessages(chat.requestId);
  const isSending = useSendProgress(unsent?.id ?? '') !== undefined;
  const lastPreview = getMessagePreview(chat.lastMessage);

  if (unsent) {
    return { kind: isSending ? 'own' : 'failed', text: unsent.body };
  }
  if (chat.hasUnreadMessages && lastPreview.kind === 'received') {
    return { ...lastPreview, kind: 'unread' };
  }
  return isDraftEmpty(draft)
    ? lastPreview
    : { kind: 'draft', text: draft.text };
}

export function ChatPreview({ chat }: { chat: Schema<'Chat'> }) {
  const { kind, text } = usePreview(chat);
  return (
    <AppText
      variant="secondary"
      color={PREVIEW_COLORS[kind]}
      numberOfLines={1}
      style={styles.preview}
    >
      {t(`chat.list.preview.${kind}`, {
        text: text.trim().replace(/\s+/g, ' ') || t('chat.message.photo'),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: 2 },
});
