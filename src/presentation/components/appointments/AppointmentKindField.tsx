import { useField } from 'formik';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { ChipPicker } from '../common/ChipPicker';

const KIND_OPTIONS = (['tattoo', 'consultation', 'touchUp'] as const).map(
  value => ({
    value,
    label: t(`common.appointmentKind.${value}`),
  }),
);

/** Edits `kind` in the surrounding form. */
export function AppointmentKindField() {
  const [{ value }, , { setValue }] =
    useField<Schema<'AppointmentKind'>>('kind');
  return (
    <ChipPicker
      label={t('appointments.kind')}
      options={KIND_OPTIONS}
      value={value}
      onChange={setValue}
    />
  );
}
