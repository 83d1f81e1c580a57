import type { OutboxMessage } from '../../../domain/chat';
import { useSendMessage } from '../../hooks/useSendMessage';
import { t } from '../../i18n';
import { appendToChatDraft } from '../../store/chatDraftStore';
import { useIsOffline } from '../../store/connectivityStore';
import { removeOutboxMessage, useSendProgress } from '../../store/outboxStore';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

export function OutboxMessageContent({ message }: { message: OutboxMessage }) {
  const { id, requestId, body, file, isFileMissing, failureReason } = message;
  const isEmpty = body === '' && !file;
  const progress = useSendProgress(id);
  const sendMessage = useSendMessage();
  const isOffline = useIsOffline();

  const moveToDraft = () => {
    appendToChatDraft(requestId, { text: body, files: file && [file] });
    removeOutboxMessage(id);
  };

  return (
    <>
      <MessageBubble
        direction="out"
        body={isEmpty ? t('chat.message.photo') : body}
        isPlaceholder={isEmpty}
        imageUrl={file?.uri}
        uploadProgress={progress}
      />
      {progress === undefined ? (
        <SendFailure
          label={t('chat.message.notSent')}
          reason={failureReason ?? t('chat.message.interrupted')}
        >
          <Chip
            label={isEmpty ? t('common.remove') : t('common.edit')}
            onPress={moveToDraft}
          />
          {!isFileMissing && (
            <Chip
              label={t('common.retry')}
              isDisabled={isOffline}
              onPress={() => sendMessage(message)}
            />
          )}
        </SendFailure>
      ) : (
        <AppText variant="caption">{t('chat.message.sending')}</AppText>
      )}
    </>
  );
}
