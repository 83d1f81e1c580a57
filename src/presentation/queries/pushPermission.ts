import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PushPermission } from '../../domain/device/PushGateway';
import { useServices } from '../providers/dependencies';

const queryKey = ['pushPermission'];

/** Reads the permission again whenever the artist returns, as from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persistence: 'never' },
  }).data;
}

export function useRequestPushPermissionMutation() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: permission => queryClient.setQueryData(queryKey, permission),
  });
}
