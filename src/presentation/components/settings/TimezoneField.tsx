import { useField } from 'formik';
import { useState } from 'react';
import {
  findTimezoneGroup,
  formatTimezoneOffset,
  listOtherCities,
  listTimezones,
} from '../../../domain/timezones';
import { getTimezoneCity } from '../../../domain/WallClock';
import { t } from '../../i18n';
import type { Option } from '../common/OptionSheet';
import { PickerField } from '../common/PickerField';
import { SearchableOptionSheet } from '../common/SearchableOptionSheet';

interface SheetProps {
  value: string;
  onSelect(timezone: string): void;
  onClose(): void;
}

function toTimezoneOption(timezone: string): Option<string> {
  const countryName = findTimezoneGroup(timezone)?.countryName;
  const otherCities = listOtherCities(timezone).join(', ');
  return {
    value: timezone,
    label: [getTimezoneCity(timezone), countryName].filter(Boolean).join(', '),
    description: [formatTimezoneOffset(timezone), otherCities]
      .filter(Boolean)
      .join(' · '),
  };
}

/** `currentTimezone` is included even if it is an alias, as a phone can report. */
function listTimezoneOptions(currentTimezone: string): Option<string>[] {
  return [...new Set([currentTimezone, ...listTimezones()])]
    .map(toTimezoneOption)
    .sort((left, right) => (left.label < right.label ? -1 : 1));
}

function TimezoneSheet(props: SheetProps) {
  const [options] = useState(() => listTimezoneOptions(props.value));
  return (
    <SearchableOptionSheet
      title={t('settings.timezone.label')}
      searchPlaceholder={t('settings.timezone.search')}
      options={options}
      {...props}
    />
  );
}

/** Picks the form value `timezone`. */
export function TimezoneField() {
  const [{ value }, { error }, { setValue }] = useField<string>('timezone');
  return (
    <PickerField
      label={t('settings.timezone.label')}
      valueText={`${getTimezoneCity(value)} (${formatTimezoneOffset(value)})`}
      error={error}
      renderSheet={onClose => (
        <TimezoneSheet value={value} onSelect={setValue} onClose={onClose} />
      )}
    />
  );
}
