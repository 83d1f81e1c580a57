import { useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

/** Reads the default decline and cancellation texts. With `requestId`, the names are filled in. */
export function useStatusMessageTemplatesQuery(requestId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.statusMessageTemplates, { requestId }],
    queryFn: () =>
      api.request('get', '/status-message-templates', { query: { requestId } }),
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}
