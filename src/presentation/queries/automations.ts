import {
  keepPreviousData,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

function getAutomationsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.automations,
    queryFn: async () => (await api.request('get', '/automations', {})).items,
  });
}

export function useAutomationsQuery() {
  return useQuery(getAutomationsQueryOptions(useApi()));
}

export function useAutomationQuery(kind: Schema<'AutomationKind'>) {
  return useQuery({
    ...getAutomationsQueryOptions(useApi()),
    select: automations =>
      automations.find(automation => automation.kind === kind),
  });
}

export function useUpdateAutomationMutation(kind: Schema<'AutomationKind'>) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `automation.${kind}` },
    mutationFn: (body: Schema<'AutomationInput'>) =>
      api.request('put', '/automations/{kind}', { path: { kind }, body }),
    onSuccess: saved => {
      queryClient.setQueryData<Schema<'Automation'>[]>(
        queryKeys.automations,
        automations =>
          automations?.map(automation =>
            automation.kind === kind ? saved : automation,
          ),
      );
      invalidateBookingQueries(queryClient);
    },
  });
}

export function useTemplatePreviewQuery(template: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.templatePreview, template],
    queryFn: () =>
      api.request('post', '/template-previews', { body: { template } }),
    enabled: template !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

export function getScheduledSendsQueryOptions(
  api: ApiClient,
  { id, requestId }: Schema<'Appointment'>,
) {
  return queryOptions({
    queryKey: [...queryKeys.request(requestId), 'scheduledSends', id],
    queryFn: async () =>
      (
        await api.request('get', '/appointments/{id}/scheduled-sends', {
          path: { id },
        })
      ).items,
  });
}

export function useScheduledSendsQuery(appointment: Schema<'Appointment'>) {
  return useQuery(getScheduledSendsQueryOptions(useApi(), appointment));
}
