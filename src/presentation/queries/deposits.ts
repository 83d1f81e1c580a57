import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from '../providers/dependencies';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

export function useOutstandingDepositsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.deposits, 'outstanding'],
    queryFn: ({ pageParam }) =>
      api.request('get', '/deposits', { query: { cursor: pageParam } }),
  });
}

/** `month` is YYYY-MM. */
export function usePaymentsQuery(month: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.deposits, 'payments', month],
    queryFn: ({ pageParam }) =>
      api.request('get', '/payments', { query: { month, cursor: pageParam } }),
  });
}

/** `month` is YYYY-MM. */
export function usePaymentTotalsQuery(month: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.deposits, 'totals', month],
    queryFn: async () =>
      (await api.request('get', '/payment-totals', { query: { month } })).items,
  });
}
