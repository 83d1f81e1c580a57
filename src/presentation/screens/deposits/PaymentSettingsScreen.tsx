import { object } from 'yup';
import { ChipPicker } from '../../components/common/ChipPicker';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import { formatDepositTerm } from '../../i18n/depositText';
import { useProfile } from '../../providers/profile';
import { useUpdateProfileMutation } from '../../queries/profile';
import { createTextSchema } from '../../validation/fieldSchemas';

const TERM_OPTIONS = [24, 48, 72, 168].map(hourCount => ({
  value: hourCount,
  label: formatDepositTerm(hourCount),
}));

const validationSchema = object({
  paymentInstructions: createTextSchema(2000),
});

export function PaymentSettingsScreen() {
  const { paymentInstructions, depositDueHours } = useProfile();
  const updateProfile = useUpdateProfileMutation();

  return (
    <EditorScreen
      title={t('deposits.settings.title')}
      initialValues={{ paymentInstructions, depositDueHours }}
      validationSchema={validationSchema}
      onSave={async values => {
        await updateProfile.mutateAsync({
          ...values,
          paymentInstructions: values.paymentInstructions.trim(),
        });
        return t('deposits.settings.saved');
      }}
    >
      {form => (
        <>
          <TextField
            name="paymentInstructions"
            label={t('deposits.settings.instructions')}
            placeholder={t('deposits.settings.instructionsPlaceholder')}
            hint={t('deposits.settings.instructionsHint')}
            multiline
            autoCorrect={false}
          />
          <ChipPicker
            label={t('deposits.settings.term')}
            options={TERM_OPTIONS}
            value={form.values.depositDueHours}
            onChange={hourCount =>
              form.setFieldValue('depositDueHours', hourCount)
            }
          />
          <Notice message={t('deposits.settings.notice')} />
        </>
      )}
    </EditorScreen>
  );
}
