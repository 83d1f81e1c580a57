import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../providers/dependencies';
import {
  usePushPermission,
  useRequestPushPermissionMutation,
} from '../queries/pushPermission';
import { useIsOffline } from '../store/connectivityStore';
import { useAppointmentReminders } from './useAppointmentReminders';
import { useOpenNotification } from './useOpenNotification';

/** Connects the push gateway to the session of an onboarded artist. */
export function usePushNotifications(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const permission = usePushPermission();
  const { mutate: requestPermission } = useRequestPushPermissionMutation();
  const openNotification = useOpenNotification();

  useAppointmentReminders(permission === 'granted');

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  // A failed registration is repeated at the next launch or return from offline.
  useEffect(() => {
    if (!isOffline && permission === 'granted') {
      Promise.allSettled([
        pushGateway
          .registerToken()
          .then(() => pushGateway.receiveNotifications()),
      ]);
    }
  }, [isOffline, permission, pushGateway]);

  useEffect(
    () => pushGateway.subscribeToTaps(openNotification),
    [openNotification, pushGateway],
  );

  useEffect(
    () =>
      pushGateway.subscribeToBackgroundFetch(() =>
        queryClient.refetchQueries({
          predicate: query =>
            query.isActive() || query.meta?.persistence === 'always',
        }),
      ),
    [pushGateway, queryClient],
  );
}
