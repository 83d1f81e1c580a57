import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useShareBookingLink } from '../../hooks/useShareBookingLink';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../../queries/notifications';
import { useIsOffline } from '../../store/connectivityStore';
import { showError } from '../../store/toastStore';

function NoNotificationsState() {
  const shareBookingLink = useShareBookingLink();
  return (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
    >
      <Button
        label={t('notifications.shareLink')}
        icon={Share}
        onPress={shareBookingLink}
      />
    </EmptyState>
  );
}

function MarkAllReadButton() {
  const markRead = useMarkNotificationsReadMutation();
  const isOffline = useIsOffline();
  return (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      isDisabled={isOffline || markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: showError })}
    />
  );
}

export function NotificationsScreen({
  navigation,
}: RouteProps<'Notifications'>) {
  const query = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const openNotification = useOpenNotification();

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          subtitle={
            unreadCount > 0
              ? t('notifications.unreadCount', { count: unreadCount })
              : undefined
          }
          actions={
            <>
              {unreadCount > 0 && <MarkAllReadButton />}
              <IconButton
                icon={Settings}
                label={t('notifications.settings.title')}
                onPress={() => navigation.navigate('NotificationSettings')}
              />
            </>
          }
        />
      }
      savedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onOpen={openNotification} />
        )}
        ListEmptyComponent={<NoNotificationsState />}
      />
    </Screen>
  );
}
