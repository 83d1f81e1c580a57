import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useReplyTemplatesQuery } from '../../queries/replyTemplates';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import type { CloseSheet } from '../common/Sheet';
import { ReplyTemplateCard } from './ReplyTemplateCard';

export interface ReplyTemplatePickerProps {
  /** With it, `onSelect` receives the text filled for this request. Otherwise it receives the raw template. */
  requestId?: string;
  onSelect(text: string): void;
}

/** The saved replies, as the content of a sheet. */
export function ReplyTemplatePicker({
  requestId,
  onSelect,
  closeSheet,
}: ReplyTemplatePickerProps & { closeSheet: CloseSheet }) {
  const navigation = useNavigation();
  const query = useReplyTemplatesQuery(requestId);

  if (!query.data) {
    return <InlineQueryFallback query={query} />;
  }
  return (
    <View style={styles.list}>
      {query.data.length === 0 && (
        <AppText color="textSecondary">
          {t('chat.replyTemplates.emptyMessage')}
        </AppText>
      )}
      {query.data.map(replyTemplate => (
        <ReplyTemplateCard
          key={replyTemplate.id}
          replyTemplate={replyTemplate}
          onPress={() =>
            closeSheet(() =>
              onSelect(requestId ? replyTemplate.text : replyTemplate.template),
            )
          }
        />
      ))}
      <Button
        label={t('chat.replyTemplates.add')}
        icon={Plus}
        variant="secondary"
        onPress={() =>
          closeSheet(() => navigation.navigate('ReplyTemplateEditor', {}))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
