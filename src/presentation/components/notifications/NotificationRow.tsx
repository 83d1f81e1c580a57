import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Signature from 'lucide-react-native/icons/signature';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { type ColorName, colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { Card } from '../common/Card';
import { type Glyph, Icon } from '../common/Icon';
import { RowHeading } from '../common/RowHeading';

const KIND_ICONS: Record<
  Schema<'NotificationKind'>,
  { glyph: Glyph; color: ColorName }
> = {
  newRequest: { glyph: Inbox, color: 'gold' },
  reply: { glyph: MessageCircle, color: 'gold' },
  slotPicked: { glyph: CalendarCheck, color: 'success' },
  offerExpired: { glyph: CalendarX, color: 'gold' },
  sendFailed: { glyph: CircleAlert, color: 'danger' },
  depositOverdue: { glyph: Wallet, color: 'danger' },
  depositReported: { glyph: Wallet, color: 'success' },
  consentSigned: { glyph: Signature, color: 'success' },
  healedPhoto: { glyph: Camera, color: 'gold' },
  clientErased: { glyph: UserX, color: 'danger' },
};

interface Props {
  notification: Schema<'Notification'>;
  onOpen(notification: Schema<'Notification'>): void;
}

function NotificationRowView({ notification, onOpen }: Props) {
  const { kind, title, body, isRead, createdAt } = notification;
  const { glyph, color } = KIND_ICONS[kind];
  // Without a request to open, the body is the only place to read the details.
  const bodyLineCount = notification.requestId ? 2 : undefined;

  return (
    <Card onPress={() => onOpen(notification)} style={styles.card}>
      <View style={styles.icon}>
        <Icon glyph={glyph} color={isRead ? 'textSecondary' : color} />
      </View>
      <View style={styles.text}>
        <RowHeading
          title={title}
          titleLineCount={5}
          timestamp={createdAt}
          isUnread={!isRead}
        />
        <AppText variant="secondary" numberOfLines={bodyLineCount}>
          {body}
        </AppText>
      </View>
    </Card>
  );
}

export const NotificationRow = memo(NotificationRowView, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  icon: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
});
