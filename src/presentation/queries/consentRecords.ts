import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useApi } from '../providers/dependencies';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

const LIST_KEY = [...queryKeys.consentRecords, 'list'];

function getRecordKey(recordId: string) {
  return [...queryKeys.consentRecords, { recordId }];
}

export function useConsentRecordsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) =>
      api.request('get', '/consent-records', { query: { cursor: pageParam } }),
    ...cursorPagination,
  });
}

export function useConsentRecordQuery(recordId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRecordKey(recordId),
    queryFn: () =>
      api.request('get', '/consent-records/{id}', { path: { id: recordId } }),
    // Health answers on the phone's disk would outlive the erasure of the record.
    meta: { persistence: 'never' },
  });
}

export function useSetIdCheckedMutation(recordId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isIdChecked: boolean) =>
      api.request('patch', '/consent-records/{id}', {
        path: { id: recordId },
        body: { isIdChecked },
      }),
    onSuccess(record) {
      queryClient.setQueryData(getRecordKey(recordId), record);
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}

/** Opens the printable record in the phone's browser. */
export function usePrintConsentRecordMutation(recordId: string) {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const { url } = await api.request(
        'post',
        '/consent-records/{id}/print-links',
        { path: { id: recordId } },
      );
      await Linking.openURL(url);
    },
  });
}
