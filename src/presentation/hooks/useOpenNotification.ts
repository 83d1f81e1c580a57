import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TappedNotification } from '../../domain/device/PushGateway';
import { useMarkNotificationsReadMutation } from '../queries/notifications';
import { selectRequestTab } from '../store/requestTabStore';

/** Returns a function that marks a notification as read and opens what it is about. */
export function useOpenNotification(): (
  notification: TappedNotification,
) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsReadMutation();

  return useCallback(
    ({ id, kind, requestId }) => {
      if (kind) {
        markRead({ ids: [id] });
      }
      if (requestId) {
        const isAboutMessage = kind === 'reply' || kind === 'sendFailed';
        navigation.navigate(isAboutMessage ? 'Chat' : 'RequestDetail', {
          requestId,
        });
      } else if (kind === 'newRequest') {
        selectRequestTab('new');
        navigation.navigate('Tabs', { screen: 'Requests' }, { pop: true });
      } else {
        navigation.navigate('Notifications');
      }
    },
    [markRead, navigation],
  );
}
