import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useFreeSlotsQuery } from '../../queries/slots';
import { AppText } from '../common/AppText';

/** The first free slot under the saved availability. */
export function NextSlotText({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}) {
  const clock = useWallClock();
  const { data: slots, isFetching } = useFreeSlotsQuery({ limit: 1 });
  if (hasUnsavedChanges) {
    return (
      <AppText variant="secondary">
        {t('availability.nextSlot.unsaved')}
      </AppText>
    );
  }

  const pendingText = t(
    `availability.nextSlot.${isFetching ? 'loading' : 'unknown'}`,
  );
  return (
    <AppText variant="secondary">
      {t('availability.nextSlot.label')}{' '}
      {slots ? (
        <AppText variant="label" color="gold">
          {slots[0]
            ? clock.formatDateTime(slots[0].startAt)
            : t('availability.nextSlot.none')}
        </AppText>
      ) : (
        pendingText
      )}
    </AppText>
  );
}
