import { useField } from 'formik';
import { CURRENCY_NAMES } from '../../../domain/currencyNames';
import { t } from '../../i18n';
import { PickerField } from '../common/PickerField';
import { SearchableOptionSheet } from '../common/SearchableOptionSheet';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES)
  .map(([code, name]) => ({ value: code, label: name, description: code }))
  .sort((left, right) => (left.label < right.label ? -1 : 1));

/** Picks the form value `currency`. */
export function CurrencyField() {
  const [{ value }, { error }, { setValue }] = useField<string>('currency');
  const name = CURRENCY_NAMES[value];
  return (
    <PickerField
      label={t('settings.currency.label')}
      valueText={name ? `${name} (${value})` : value}
      error={error}
      renderSheet={onClose => (
        <SearchableOptionSheet
          title={t('settings.currency.label')}
          searchPlaceholder={t('settings.currency.search')}
          options={CURRENCY_OPTIONS}
          value={value}
          onSelect={setValue}
          onClose={onClose}
        />
      )}
    />
  );
}
