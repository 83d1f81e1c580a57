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

export function useCreateProfileMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'OnboardingInput'>) =>
      api.request('post', '/profile', { body }),
    onSuccess: profile => {
      queryClient.setQueryData(queryKeys.profile, profile);
      queryClient.setQueryData<Schema<'Account'>>(
        queryKeys.account,
        account => account && { ...account, isOnboarded: true },
      );
    },
    // The profile exists after a failure if only the response was lost.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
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
