import { useState } from 'react';
import { generateId } from '../../domain/id';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { formatDuration } from '../i18n/timeText';
import { useWallClock } from '../providers/profile';
import { useCreateSlotOfferMutation } from '../queries/slotOffers';
import { useFreeSlotsQuery } from '../queries/slots';
import { useIsOffline } from '../store/connectivityStore';
import { showToast } from '../store/toastStore';

const CANDIDATE_SLOT_COUNT = 50;

export interface NextSlotOffer {
  /** The start and duration of the slot, or why there is none. */
  description: string;
  hasSlot: boolean;
  isSending: boolean;
  sendOffer(): void;
}

/** Offers the first free slot of the suggested duration, preferring one that no other client holds an offer for. */
export function useNextSlotOffer(
  request: Schema<'BookingRequest'>,
): NextSlotOffer {
  const durationMin = request.suggestedDurationMin;
  const clock = useWallClock();
  const isOffline = useIsOffline();
  const [offerId, setOfferId] = useState(generateId);
  const createOffer = useCreateSlotOfferMutation(request.id);
  const { data: slots, isError } = useFreeSlotsQuery({
    durationMin,
    requestId: request.id,
    limit: CANDIDATE_SLOT_COUNT,
  });
  const slot = slots?.find(({ isInOpenOffer }) => !isInOpenOffer) ?? slots?.[0];

  // An offer whose response was lost has used up its ID.
  if (request.openOffer?.id === offerId) {
    setOfferId(generateId());
  }

  function describeSlot(): string {
    const duration = formatDuration(durationMin);
    if (slot) {
      return `${clock.formatDateTime(slot.startAt)} · ${duration}`;
    }
    if (slots) {
      return t('chat.nextSlot.none', { duration });
    }
    return isError || isOffline
      ? t('chat.nextSlot.unavailable')
      : t('chat.nextSlot.searching');
  }

  function sendOffer(): void {
    if (!slot) {
      return;
    }
    createOffer.mutate(
      { id: offerId, starts: [slot.startAt], durationMin },
      {
        onSuccess: () => {
          setOfferId(generateId());
          showToast(
            t('chat.nextSlot.shared', {
              time: clock.formatDateTime(slot.startAt),
            }),
          );
        },
      },
    );
  }

  return {
    description: describeSlot(),
    hasSlot: slot !== undefined,
    isSending: createOffer.isPending,
    sendOffer,
  };
}
