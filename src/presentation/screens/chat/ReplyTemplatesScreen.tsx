import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';
import { ReplyTemplateCard } from '../../components/chat/ReplyTemplateCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useReplyTemplatesQuery } from '../../queries/replyTemplates';

export function ReplyTemplatesScreen({
  navigation,
}: RouteProps<'ReplyTemplates'>) {
  const query = useReplyTemplatesQuery();

  return (
    <Screen
      header={
        <Header
          title={t('chat.replyTemplates.title')}
          subtitle={t('chat.replyTemplates.subtitle')}
        />
      }
      footer={
        <Button
          label={t('chat.replyTemplates.add')}
          icon={Plus}
          needsConnection
          onPress={() => navigation.navigate('ReplyTemplateEditor', {})}
        />
      }
      savedAt={query.dataUpdatedAt}
    >
      {query.data ? (
        <ScrollContent contentContainerStyle={styles.list}>
          {query.data.length === 0 && (
            <EmptyState
              icon={Zap}
              title={t('chat.replyTemplates.emptyTitle')}
              message={t('chat.replyTemplates.emptyMessage')}
            />
          )}
          {query.data.map(replyTemplate => (
            <ReplyTemplateCard
              key={replyTemplate.id}
              replyTemplate={replyTemplate}
              onPress={() =>
                navigation.navigate('ReplyTemplateEditor', { replyTemplate })
              }
            />
          ))}
        </ScrollContent>
      ) : (
        <QueryFallback query={query} shape="cards" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
