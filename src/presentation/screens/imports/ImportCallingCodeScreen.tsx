import { Keyboard } from 'react-native';
import { object, string } from 'yup';
import { Button } from '../../components/common/Button';
import { FormContent } from '../../components/common/FormContent';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/common/TextField';
import { ImportQuestion } from '../../components/imports/ImportQuestion';
import { useForm } from '../../hooks/useForm';
import { useNextImportStep } from '../../hooks/useNextImportStep';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';

/** Matches "49", "+49" and "0049", which `Number` reads alike. */
const CALLING_CODE_PATTERN = /^(\+|00)?[1-9]\d{0,2}$/;

const validationSchema = object({
  callingCode: string()
    .trim()
    .required(t('imports.callingCode.invalid'))
    .matches(CALLING_CODE_PATTERN, t('imports.callingCode.invalid')),
});

export function ImportCallingCodeScreen({
  route,
}: RouteProps<'ImportCallingCode'>) {
  const { draft, cell } = route.params;
  const { openNextStep } = useNextImportStep();
  const form = useForm({
    initialValues: { callingCode: '' },
    validationSchema,
    onSubmit({ callingCode }) {
      Keyboard.dismiss();
      return openNextStep({ ...draft, callingCode: Number(callingCode) });
    },
  });

  return (
    <Screen
      header={<Header title={t('imports.callingCode.title')} />}
      footer={
        <Button
          label={t('imports.continue')}
          isBusy={form.isSubmitting}
          needsConnection
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <ImportQuestion
          question={t('imports.callingCode.question')}
          hint={t('imports.callingCode.hint', { cell })}
        />
        <TextField
          name="callingCode"
          label={t('imports.callingCode.label')}
          hint={t('imports.callingCode.examples')}
          keyboardType="phone-pad"
          autoComplete="tel-country-code"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormContent>
    </Screen>
  );
}
