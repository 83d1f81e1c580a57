import { usePrefetchInfiniteQuery } from '@tanstack/react-query';
import { ChatFooter } from '../../components/chat/ChatFooter';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { Thread } from '../../components/chat/Thread';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useApi } from '../../providers/dependencies';
import { getMessagesQueryOptions } from '../../queries/messages';
import { useRequestQuery } from '../../queries/request';

export function ChatScreen({ route }: RouteProps<'Chat'>) {
  const { requestId } = route.params;
  const query = useRequestQuery(requestId);
  usePrefetchInfiniteQuery(getMessagesQueryOptions(useApi(), requestId));

  return (
    <QueryScreen query={query} title={t('chat.title')} shape="messages">
      {request => (
        // A tapped notification can swap the request under the mounted screen.
        <Screen
          key={request.id}
          header={<ChatHeader request={request} />}
          footer={<ChatFooter request={request} />}
          savedAt={query.dataUpdatedAt}
        >
          <Thread request={request} />
        </Screen>
      )}
    </QueryScreen>
  );
}
