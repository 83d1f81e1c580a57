import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

/** With `requestId`, the `text` of each template is filled for that request. */
export function useReplyTemplatesQuery(requestId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.replyTemplates, { requestId }],
    queryFn: async () =>
      (await api.request('get', '/reply-templates', { query: { requestId } }))
        .items,
    // A cached text would hold the former date of a rescheduled appointment.
    gcTime: requestId ? 0 : Infinity,
    meta: requestId ? { persistence: 'never' } : undefined,
  });
}

function invalidateReplyTemplates(queryClient: QueryClient): Promise<void> {
  queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
  return queryClient.invalidateQueries({ queryKey: queryKeys.replyTemplates });
}

/** Changes the template `existingId`, or creates one without it. */
export function useSaveReplyTemplateMutation(existingId?: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ReplyTemplateInput'>) =>
      existingId
        ? api.request('put', '/reply-templates/{id}', {
            path: { id: existingId },
            body,
          })
        : api.request('post', '/reply-templates', { body }),
    onSuccess: () => invalidateReplyTemplates(queryClient),
  });
}

export function useDeleteReplyTemplateMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.request('delete', '/reply-templates/{id}', { path: { id } }),
    onSuccess: () => invalidateReplyTemplates(queryClient),
  });
}
