import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { LocalDate } from '../../domain/WallClock';
import { useApi } from '../providers/dependencies';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

function getYearMonth(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function useOutstandingDepositsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.deposits, 'outstanding'],
    queryFn: ({ pageParam }) =>
      api.request('get', '/deposits', { query: { cursor: pageParam } }),
  });
}

/** Lists the ledger of the month that contains `date`. */
export function usePaymentsQuery(date: LocalDate) {
  const month = getYearMonth(date);
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.deposits, 'payments', month],
    queryFn: ({ pageParam }) =>
      api.request('get', '/payments', { query: { month, cursor: pageParam } }),
  });
}

/** Totals the month that contains `date`, by currency. */
export function usePaymentTotalsQuery(date: LocalDate) {
  const month = getYearMonth(date);
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.deposits, 'totals', month],
    queryFn: async () =>
      (await api.request('get', '/payment-totals', { query: { month } })).items,
  });
}
