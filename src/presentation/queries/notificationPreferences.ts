import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

const queryKey = queryKeys.notificationPreferences;

export function useNotificationPreferencesQuery() {
  const api = useApi();
  return useQuery({
    queryKey,
    queryFn: () => api.request('get', '/notification-preferences', {}),
    meta: { persistence: 'always' },
  });
}

/** Each call replaces all preferences, so the calls reach the server one at a time, in order. */
export function useUpdateNotificationPreferencesMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notificationPreferences' },
    mutationFn: (body: Schema<'NotificationPreferences'>) =>
      api.request('put', '/notification-preferences', { body }),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: preferences => queryClient.setQueryData(queryKey, preferences),
  });
}
