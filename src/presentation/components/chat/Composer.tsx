import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, TextInput, View } from 'react-native';
import { createOutboxMessages, isDraftEmpty } from '../../../domain/chat';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messageText';
import { usePickImages } from '../../hooks/usePickImages';
import { useSendMessage } from '../../hooks/useSendMessage';
import { t } from '../../i18n';
import {
  appendToChatDraft,
  setChatDraft,
  useChatDraft,
} from '../../store/chatDraftStore';
import { useIsOffline } from '../../store/connectivityStore';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { controlStyles, themedInputProps } from '../common/controlStyles';
import { IconButton } from '../common/IconButton';
import { AttachmentList } from './AttachmentList';

const MAX_FILE_COUNT = 5;

interface Props {
  requestId: string;
  isDisabled: boolean;
  onOpenShortcuts(): void;
}

/** Edits the draft of a thread. The artist can keep writing offline, but cannot send. */
export function Composer({ requestId, isDisabled, onOpenShortcuts }: Props) {
  const draft = useChatDraft(requestId);
  const isOffline = useIsOffline();
  const pickImages = usePickImages();
  const sendMessage = useSendMessage();
  const excessLength = draft.text.trim().length - MAX_MESSAGE_LENGTH;
  const remainingFileCount = MAX_FILE_COUNT - draft.files.length;

  const attachPhotos = async () =>
    appendToChatDraft(requestId, {
      files: await pickImages(remainingFileCount),
    });

  const sendDraft = () => {
    createOutboxMessages(requestId, draft).forEach(sendMessage);
    setChatDraft(requestId, undefined);
  };

  return (
    <>
      {draft.files.length > 0 && (
        <AttachmentList
          files={draft.files}
          onChange={files => setChatDraft(requestId, { ...draft, files })}
        />
      )}
      {excessLength > 0 && (
        <AppText role="alert" variant="secondary" color="danger">
          {t('chat.composer.tooLong', { count: excessLength })}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon={ImagePlus}
          label={t('chat.composer.attach')}
          isDisabled={isDisabled || remainingFileCount <= 0}
          onPress={attachPhotos}
        />
        <View style={[controlStyles.box, styles.box]}>
          <TextInput
            aria-label={t('chat.composer.message')}
            {...themedInputProps}
            placeholder={t('chat.composer.message')}
            multiline
            editable={!isDisabled}
            value={draft.text}
            onChangeText={text => setChatDraft(requestId, { ...draft, text })}
            style={[
              controlStyles.input,
              styles.input,
              isDisabled && styles.disabled,
            ]}
          />
          <View style={styles.shortcutButton}>
            <IconButton
              icon={Zap}
              label={t('chat.composer.shortcuts')}
              variant="plain"
              isDisabled={isDisabled}
              onPress={onOpenShortcuts}
            />
          </View>
        </View>
        <IconButton
          icon={ArrowUp}
          label={t('chat.composer.send')}
          variant="primary"
          isDisabled={
            isDisabled || isOffline || isDraftEmpty(draft) || excessLength > 0
          }
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    gap: 0,
    paddingRight: 0,
    borderRadius: radii.sheet,
  },
  input: { maxHeight: 132, paddingTop: spacing.md },
  disabled: { opacity: 0.45 },
  // The button overlaps the border of the box, which is then as tall as the buttons beside it.
  shortcutButton: { alignSelf: 'flex-end', margin: -1 },
});
