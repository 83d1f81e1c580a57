import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOutboxMessage, type ThreadMessage } from '../../../domain/chat';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { MessageContent } from './MessageContent';
import { OutboxMessageContent } from './OutboxMessageContent';

interface Props {
  message: ThreadMessage;
  /** Set on the first message of a day. */
  dateLabel?: string;
}

function MessageRowView({ message, dateLabel }: Props) {
  return (
    <View role="listitem" style={styles.row}>
      {dateLabel ? (
        <AppText variant="caption" style={styles.date}>
          {dateLabel}
        </AppText>
      ) : null}
      {isOutboxMessage(message) ? (
        <View style={styles.out}>
          <OutboxMessageContent message={message} />
        </View>
      ) : (
        <View style={styles[message.direction]}>
          <MessageContent message={message} />
        </View>
      )}
    </View>
  );
}

export const MessageRow = memo(MessageRowView, arePropsDeepEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  date: { marginVertical: spacing.md, textAlign: 'center' },
  in: { alignItems: 'flex-start', gap: spacing.xs, marginRight: '16%' },
  out: { alignItems: 'flex-end', gap: spacing.xs, marginLeft: '16%' },
});
