import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

/** A scheduled intake opens and closes without a socket event. */
const SCHEDULED_REFETCH_INTERVAL_MS = 60_000;

export function useIntakeQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.intake,
    queryFn: () => api.request('get', '/intake', {}),
    refetchInterval: query =>
      query.state.data?.mode === 'scheduled' && SCHEDULED_REFETCH_INTERVAL_MS,
    // The waitlist grows without a socket event.
    refetchOnMount: 'always',
  });
}

export function useUpdateIntakeMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'IntakeInput'>) =>
      api.request('put', '/intake', { body }),
    onSuccess: intake => queryClient.setQueryData(queryKeys.intake, intake),
  });
}
