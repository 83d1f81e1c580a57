import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useProfileQuery(isOnboarded: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => api.request('get', '/profile', {}),
    enabled: isOnboarded,
    meta: { persistence: 'always' },
  });
}

export function useUpdateProfileMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ProfilePatch'>) =>
      api.request('patch', '/profile', { body }),
    onSuccess: profile => {
      queryClient.setQueryData(queryKeys.profile, profile);
      queryClient.invalidateQueries({ queryKey: queryKeys.slots });
      queryClient.invalidateQueries({ queryKey: queryKeys.automations });
      queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
    },
  });
}
