import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { formatChatSubtitle } from '../../i18n/chatText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { Card } from '../common/Card';
import { RowHeading } from '../common/RowHeading';
import { Thumbnail } from '../common/Thumbnail';
import { ChatPreview } from './ChatPreview';

function ChatRowView({ chat }: { chat: Schema<'Chat'> }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Chat', { requestId: chat.requestId })}
      style={styles.card}
    >
      <Thumbnail url={chat.thumbnailUrl} name={chat.clientName} size={56} />
      <View style={styles.text}>
        <RowHeading
          title={chat.clientName}
          timestamp={chat.lastMessage.createdAt}
          isUnread={chat.hasUnreadMessages}
        />
        <ChatPreview chat={chat} />
        <AppText variant="caption" numberOfLines={1}>
          {formatChatSubtitle(chat.channel, chat.status)}
        </AppText>
      </View>
    </Card>
  );
}

export const ChatRow = memo(ChatRowView, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
