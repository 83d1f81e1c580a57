import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

export function useConsentFormQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.consentForm,
    queryFn: () => api.request('get', '/consent-form', {}),
  });
}

export function useUpdateConsentFormMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ConsentFormInput'>) =>
      api.request('put', '/consent-form', { body }),
    onSuccess(consentForm) {
      queryClient.setQueryData(queryKeys.consentForm, consentForm);
      // `isEnabled` decides the `consentState` of every appointment.
      invalidateBookingQueries(queryClient);
    },
  });
}
