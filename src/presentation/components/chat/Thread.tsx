import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo } from 'react';
import { ScrollView } from 'react-native';
import type { ThreadMessage } from '../../../domain/chat';
import type { Schema } from '../../../domain/schema';
import { useReadReceipt } from '../../hooks/useReadReceipt';
import { t } from '../../i18n';
import { useMessagesQuery } from '../../queries/messages';
import { flattenPages } from '../../queries/pagination';
import {
  removeOutboxMessage,
  useOutboxMessages,
} from '../../store/outboxStore';
import { EmptyState } from '../common/EmptyState';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import { QueryFallback } from '../common/QueryFallback';
import { MessageList } from './MessageList';

/** Puts the outbox before `messages`. An outbox message that is among them lost only its response. */
function useThreadMessages(
  requestId: string,
  messages: Schema<'Message'>[],
): ThreadMessage[] {
  const outbox = useOutboxMessages(requestId);
  const storedIds = useMemo(
    () => new Set(messages.map(({ id }) => id)),
    [messages],
  );

  useEffect(() => {
    outbox
      .filter(({ id }) => storedIds.has(id))
      .forEach(({ id }) => removeOutboxMessage(id));
  }, [outbox, storedIds]);

  return [
    ...outbox.filter(({ id }) => !storedIds.has(id)).reverse(),
    ...messages,
  ];
}

export function Thread({ request }: { request: Schema<'BookingRequest'> }) {
  const query = useMessagesQuery(request.id);
  const messages = useMemo(() => flattenPages(query.data), [query.data]);
  const threadMessages = useThreadMessages(request.id, messages);
  useReadReceipt(request, messages);

  if (threadMessages.length === 0) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {query.data ? (
          <EmptyState
            icon={MessageCircle}
            title={t('chat.thread.emptyTitle')}
            message={t('chat.thread.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} shape="messages" />
        )}
      </ScrollView>
    );
  }

  const isHistoryIncomplete = query.hasNextPage || !query.data;
  const canFetchOlder =
    query.hasNextPage && !query.isFetching && !query.isError;
  return (
    <MessageList
      messages={threadMessages}
      historyStatus={
        isHistoryIncomplete ? <InlineQueryFallback query={query} /> : null
      }
      onOldestReached={canFetchOlder ? () => query.fetchNextPage() : undefined}
    />
  );
}
