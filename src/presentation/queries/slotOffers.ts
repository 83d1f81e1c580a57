import { useMutation } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { useApi } from '../providers/dependencies';
import { requestConfirmation } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { useBookingInvalidation } from './bookingInvalidation';

export function useCreateSlotOfferMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'SlotOfferInput'>) =>
      api.request('post', '/requests/{id}/slot-offers', {
        path: { id: requestId },
        body,
      }),
    ...useBookingInvalidation(requestId),
  });
}

/** `withdrawOffer` asks the artist first, and reports the outcome as a toast. */
export function useWithdrawOffer(requestId: string) {
  const api = useApi();
  const mutation = useMutation({
    mutationFn: async (offerId: string) => {
      await api.request('delete', '/slot-offers/{id}', {
        path: { id: offerId },
      });
      showToast(t('requests.withdrawal.done'));
    },
    ...useBookingInvalidation(requestId),
  });

  async function withdrawOffer(offerId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('requests.withdrawal.title'),
      message: t('requests.withdrawal.message'),
      confirmLabel: t('requests.actions.withdrawOffer'),
      cancelLabel: t('requests.withdrawal.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(offerId);
    }
  }

  return { withdrawOffer, isPending: mutation.isPending };
}
