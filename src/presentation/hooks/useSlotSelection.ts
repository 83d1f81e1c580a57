import { useCallback, useMemo, useState } from 'react';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { showErrorMessage } from '../store/toastStore';

export const MAX_OFFERED_SLOT_COUNT = 3;

export interface SlotSelection {
  /** In ascending order. */
  selectedStarts: string[];
  toggleStart(startAt: string): void;
}

/** Holds the starts of an offer. A start that is no longer among `slots` is not selected. */
export function useSlotSelection(
  slots: Schema<'Slot'>[] | undefined,
): SlotSelection {
  const [tappedStarts, setTappedStarts] = useState<string[]>([]);
  const selectedStarts = useMemo(
    () =>
      (slots ?? [])
        .map(slot => slot.startAt)
        .filter(startAt => tappedStarts.includes(startAt)),
    [slots, tappedStarts],
  );

  const toggleStart = useCallback(
    (startAt: string) => {
      if (selectedStarts.includes(startAt)) {
        setTappedStarts(
          selectedStarts.filter(selected => selected !== startAt),
        );
      } else if (selectedStarts.length < MAX_OFFERED_SLOT_COUNT) {
        setTappedStarts([...selectedStarts, startAt]);
      } else {
        showErrorMessage(
          t('requests.offer.limit', { max: MAX_OFFERED_SLOT_COUNT }),
        );
      }
    },
    [selectedStarts],
  );

  return { selectedStarts, toggleStart };
}
