import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Share from 'lucide-react-native/icons/share';
import { useShareBookingLink } from '../../hooks/useShareBookingLink';
import { t } from '../../i18n';
import { useUnreadNotificationCount } from '../../queries/notifications';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';

export function RequestsHeader({
  hasShareButton,
}: {
  hasShareButton: boolean;
}) {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  const shareBookingLink = useShareBookingLink();
  return (
    <Header
      isTab
      title={t('common.tabs.requests')}
      actions={
        <>
          <IconButton
            icon={Bell}
            label={
              unreadCount > 0
                ? t('requests.list.unreadNotifications', { count: unreadCount })
                : t('requests.list.notifications')
            }
            hasUnreadDot={unreadCount > 0}
            onPress={() => navigation.navigate('Notifications')}
          />
          {hasShareButton && (
            <IconButton
              icon={Share}
              label={t('requests.list.shareLink')}
              onPress={shareBookingLink}
            />
          )}
        </>
      }
    />
  );
}
