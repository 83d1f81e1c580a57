import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

/** A refusal also invalidates, because its usual cause is an outdated cached ledger. */
function useCacheCallbacks(requestId?: string) {
  const queryClient = useQueryClient();
  return {
    onSuccess(billing: Schema<'Billing'> | void) {
      if (requestId && billing) {
        queryClient.setQueryData<Schema<'BookingRequest'>>(
          queryKeys.request(requestId),
          request => request && { ...request, billing },
        );
      }
    },
    onSettled() {
      invalidateBookingQueries(queryClient, requestId);
    },
  };
}

export function useUpdatePricingMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'Pricing'>) =>
      api.request('put', '/requests/{id}/pricing', {
        path: { id: requestId },
        body,
      }),
    ...useCacheCallbacks(requestId),
  });
}

export function useRecordPaymentMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'PaymentInput'>) =>
      api.request('post', '/requests/{id}/payments', {
        path: { id: requestId },
        body,
      }),
    ...useCacheCallbacks(requestId),
  });
}

export function useDeletePaymentMutation(payment: Schema<'Payment'>) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.request('delete', '/payments/{id}', { path: { id: payment.id } }),
    ...useCacheCallbacks(payment.requestId),
  });
}

export function useSendDepositReminderMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'IdempotentInput'>) =>
      api.request('post', '/requests/{id}/deposit-reminders', {
        path: { id: requestId },
        body,
      }),
    ...useCacheCallbacks(requestId),
  });
}
