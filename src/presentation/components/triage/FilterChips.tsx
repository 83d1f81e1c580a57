import X from 'lucide-react-native/icons/x';
import { t } from '../../i18n';
import { formatBudget, formatSize } from '../../i18n/requestText';
import { useProfile } from '../../providers/profile';
import {
  type FilterCriteria,
  setFilterCriteria,
} from '../../store/requestFilterStore';
import { Chip } from '../common/Chip';
import { ChipScroller } from '../requests/ChipScroller';

/** An empty `min` or `max` leaves that end of the range open. */
function formatRange(min: string, max: string): string {
  if (min && max) {
    return `${min} – ${max}`;
  }
  if (min) {
    return t('triage.filter.from', { value: min });
  }
  return max && t('triage.filter.upTo', { value: max });
}

/** One chip for each criterion that is set. A tap removes it. */
export function FilterChips({ criteria }: { criteria: FilterCriteria }) {
  const { currency } = useProfile();

  const renderChip = (label: string | undefined, removal: FilterCriteria) =>
    label ? (
      <Chip
        label={label}
        accessibilityLabel={t('triage.filter.remove', { label })}
        trailingIcon={X}
        onPress={() => setFilterCriteria({ ...criteria, ...removal })}
      />
    ) : null;

  return (
    <ChipScroller>
      {criteria.sort &&
        renderChip(t(`triage.sort.${criteria.sort}`), { sort: undefined })}
      {criteria.isShortlisted &&
        renderChip(t('requests.shortlisted'), { isShortlisted: undefined })}
      {renderChip(criteria.placement, { placement: undefined })}
      {renderChip(
        formatRange(
          formatSize(criteria.minSizeCm),
          formatSize(criteria.maxSizeCm),
        ),
        {
          minSizeCm: undefined,
          maxSizeCm: undefined,
        },
      )}
      {renderChip(
        formatRange(
          formatBudget(criteria.minBudgetMinor, currency),
          formatBudget(criteria.maxBudgetMinor, currency),
        ),
        { minBudgetMinor: undefined, maxBudgetMinor: undefined },
      )}
    </ChipScroller>
  );
}
