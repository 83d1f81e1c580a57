import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';
import { isOutboxMessage, type ThreadMessage } from '../../../domain/chat';
import { formatRelativeDate } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { colors, spacing } from '../../theme';
import { MessageRow } from './MessageRow';

/** A new message scrolls into view only while the artist is near the newest one. */
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 80,
};

interface Props {
  /** Newest first. */
  messages: ThreadMessage[];
  /** Shows above the oldest message. */
  historyStatus: ReactElement | null;
  onOldestReached?(): void;
}

export function MessageList({
  messages,
  historyStatus,
  onOldestReached,
}: Props) {
  const clock = useWallClock();
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [newest] = messages;
  const newestOutboxId = newest && isOutboxMessage(newest) && newest.id;

  useEffect(() => {
    if (newestOutboxId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestOutboxId]);

  const renderRow: ListRenderItem<ThreadMessage> = ({ item, index }) => {
    const older = messages[index + 1];
    const isFirstOfDay =
      !older ||
      clock.getDate(older.createdAt) !== clock.getDate(item.createdAt);
    return (
      <MessageRow
        message={item}
        dateLabel={
          isFirstOfDay ? formatRelativeDate(clock, item.createdAt) : undefined
        }
      />
    );
  };

  return (
    <FlatList
      ref={listRef}
      role="list"
      inverted
      data={messages}
      renderItem={renderRow}
      ListFooterComponent={historyStatus}
      onEndReached={onOldestReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      initialNumToRender={14}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so this border shows under the header.
  list: { borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
});
