import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Columns';
import { FormContent } from '../../components/common/FormContent';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { MoneyField } from '../../components/common/MoneyField';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PickerField } from '../../components/common/PickerField';
import { Screen } from '../../components/common/Screen';
import {
  TextField,
  type TextFieldProps,
} from '../../components/common/TextField';
import { ToggleRow } from '../../components/common/ToggleRow';
import { useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import {
  setFilterCriteria,
  useRequestFilterStore,
} from '../../store/requestFilterStore';
import {
  createFilterSchema,
  type FilterValues,
  getFilterValues,
  toFilterCriteria,
} from '../../validation/requestFilterForm';

const SORTS: Schema<'RequestSort'>[] = [
  'newest',
  'oldest',
  'sizeDescending',
  'sizeAscending',
  'budgetDescending',
  'budgetAscending',
  'placement',
  'shortlisted',
];

function SizeField(fieldProps: TextFieldProps) {
  return (
    <TextField
      keyboardType="decimal-pad"
      accessory={
        <AppText variant="secondary">{t('triage.filter.sizeUnit')}</AppText>
      }
      {...fieldProps}
    />
  );
}

export function RequestFilterScreen({
  navigation,
}: RouteProps<'RequestFilter'>) {
  const { currency } = useProfile();
  const form = useForm<FilterValues>({
    initialValues: getFilterValues(useRequestFilterStore(), currency),
    validationSchema: createFilterSchema(currency),
    onSubmit: applyFilter,
  });
  const guard = useUnsavedChangesGuard(form.dirty);
  const placeholder = t('triage.filter.any');

  function applyFilter(values: FilterValues): void {
    setFilterCriteria(toFilterCriteria(values, currency));
    guard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={t('triage.filter.title')}
          actions={
            <Button
              label={t('triage.filter.reset')}
              variant="link"
              onPress={() => form.setValues(getFilterValues({}, currency))}
            />
          }
        />
      }
      footer={
        <Button
          label={t('triage.filter.apply')}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <PickerField
          label={t('triage.filter.sort')}
          valueText={t(`triage.sort.${form.values.sort}`)}
          renderSheet={onClose => (
            <OptionSheet
              title={t('triage.filter.sort')}
              options={SORTS.map(value => ({
                value,
                label: t(`triage.sort.${value}`),
              }))}
              value={form.values.sort}
              onSelect={sort => form.setFieldValue('sort', sort)}
              onClose={onClose}
            />
          )}
        />
        <ListGroup>
          <ToggleRow
            title={t('triage.filter.shortlistedOnly')}
            value={form.values.isShortlisted}
            onChange={isOn => form.setFieldValue('isShortlisted', isOn)}
          />
        </ListGroup>
        <TextField
          name="placement"
          label={t('triage.filter.placement')}
          hint={t('triage.filter.placementHint')}
          placeholder={placeholder}
          returnKeyType="search"
          onSubmitEditing={form.submitForm}
        />
        <Columns>
          <SizeField
            name="minSize"
            label={t('triage.filter.minSize')}
            placeholder={placeholder}
          />
          <SizeField
            name="maxSize"
            label={t('triage.filter.maxSize')}
            placeholder={placeholder}
          />
        </Columns>
        <Columns>
          <MoneyField
            name="minBudget"
            label={t('triage.filter.minBudget')}
            placeholder={placeholder}
            currency={currency}
          />
          <MoneyField
            name="maxBudget"
            label={t('triage.filter.maxBudget')}
            placeholder={placeholder}
            currency={currency}
          />
        </Columns>
      </FormContent>
    </Screen>
  );
}
