import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { UnreadDot } from '../components/common/UnreadDot';
import { t } from '../i18n';
import { useRequestCountsQuery } from '../queries/requestCounts';
import { colors, spacing } from '../theme';

const TABS = [
  { name: 'Requests', icon: Inbox, label: t('common.tabs.requests') },
  { name: 'Chats', icon: MessageCircle, label: t('common.tabs.chats') },
  { name: 'Calendar', icon: Calendar, label: t('common.tabs.calendar') },
  { name: 'Clients', icon: Users, label: t('common.tabs.clients') },
  { name: 'Studio', icon: PenTool, label: t('common.tabs.studio') },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadChatCount = useRequestCountsQuery().data?.unreadChatCount ?? 0;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {TABS.map(({ name, icon, label }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'gold' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon glyph={icon} color={color} size={24} />
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
            {name === 'Chats' && unreadChatCount > 0 && (
              <UnreadDot style={styles.dot} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10 },
  dot: { position: 'absolute', top: spacing.sm, left: '50%', marginLeft: 6 },
});
