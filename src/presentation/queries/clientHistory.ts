import { useQueries } from '@tanstack/react-query';
import type { RequestContent } from '../../domain/requestContent';
import { useApi } from '../providers/dependencies';
import { flattenPages } from './pagination';
import { getRequestQueryOptions } from './request';
import { useRequestListQuery } from './requestList';

export interface ClientHistory {
  query: ReturnType<typeof useRequestListQuery>;
  /** Newest first. Each gains its answers and appointments when its detail has loaded. */
  requests: RequestContent[];
}

export function useClientHistory(clientId: string): ClientHistory {
  const api = useApi();
  const query = useRequestListQuery({ clientId });
  const summaries = flattenPages(query.data);
  const detailQueries = useQueries({
    queries: summaries.map(({ id }) => getRequestQueryOptions(api, id)),
  });
  return {
    query,
    requests: summaries.map((summary, index) => ({
      ...detailQueries[index]?.data,
      ...summary,
    })),
  };
}
