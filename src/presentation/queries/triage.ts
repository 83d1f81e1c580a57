import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import type { ApiClient } from '../../data/api/ApiClient';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';
import { getRequestQueryOptions } from './request';
import type { RequestFilter } from './requestList';

const MAX_PAGE_SIZE = 100;

/** Below the server's limit of 500, so that a call ends well within the request timeout. */
const DECISION_BATCH_SIZE = 200;

async function fetchAllRequests(
  api: ApiClient,
  filter: RequestFilter,
): Promise<Schema<'RequestSummary'>[]> {
  const requests: Schema<'RequestSummary'>[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.request('get', '/requests', {
      query: { ...filter, cursor, limit: MAX_PAGE_SIZE },
    });
    requests.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return requests;
}

/** Reads every request of `filter` once per mount, so that no arrival shifts the target of a tap. */
export function useRequestSnapshotQuery(filter: RequestFilter) {
  const api = useApi();
  const mountId = useId();
  return useQuery({
    queryKey: [...queryKeys.requestSnapshots, mountId, filter],
    queryFn: () => fetchAllRequests(api, filter),
    staleTime: 'static',
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

/** Reads a request without storing it, so that a long review does not evict the offline cache. */
export function useTransientRequestQuery(requestId: string) {
  return useQuery({
    ...getRequestQueryOptions(useApi(), requestId),
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

/** Repeating it after a failure is safe: the server sends no second message. */
export function useApplyTriageMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ decisions, ...options }: Schema<'TriageInput'>) => {
      const results: Schema<'TriageResult'>[] = [];
      for (
        let offset = 0;
        offset < decisions.length;
        offset += DECISION_BATCH_SIZE
      ) {
        const batch = decisions.slice(offset, offset + DECISION_BATCH_SIZE);
        const { items } = await api.request('post', '/triage-decisions', {
          body: { ...options, decisions: batch },
        });
        results.push(...items);
      }
      return results;
    },
    onSettled() {
      invalidateBookingQueries(queryClient);
    },
  });
}
