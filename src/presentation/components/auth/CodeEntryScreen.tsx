import MailOpen from 'lucide-react-native/icons/mail-open';
import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { ApiError } from '../../../data/api/ApiError';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { showError, showToast } from '../../store/toastStore';
import { spacing, typography } from '../../theme';
import { codeSchema } from '../../validation/authSchemas';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';

const validationSchema = object({ code: codeSchema });

interface Props {
  title: string;
  /** The sentence that `email` completes. */
  instruction: string;
  email: string;
  submitLabel: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
}

/** Asks for a mailed code, and submits it once it is complete. `children` are further links. */
export function CodeEntryScreen({
  title,
  instruction,
  email,
  submitLabel,
  onSubmit,
  onResend,
  children,
}: PropsWithChildren<Props>) {
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    initialValues: { code: '' },
    validationSchema,
    onSubmit: ({ code }, { setFieldError }) =>
      onSubmit(codeSchema.cast(code)).catch(error => {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        setFieldError('code', error.problem.detail);
      }),
  });

  const submitCompleteCode = useEffectEvent((code: string) => {
    if (codeSchema.isValidSync(code) && !form.isSubmitting) {
      form.submitForm();
    }
  });
  useEffect(() => submitCompleteCode(form.values.code), [form.values.code]);

  async function resendCode(): Promise<void> {
    setIsResending(true);
    await onResend().then(() => {
      form.resetForm();
      showToast(t('auth.code.resent'));
    }, showError);
    setIsResending(false);
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={submitLabel}
          isBusy={form.isSubmitting}
          needsConnection
          onPress={form.submitForm}
        />
      }
    >
      <FormContent form={form}>
        <View style={styles.introduction}>
          <Icon glyph={MailOpen} color="gold" size={36} />
          <AppText role="heading" variant="heading" style={styles.text}>
            {t('auth.code.heading')}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {instruction}
            {'\n'}
            <AppText variant="bodyStrong">{email}</AppText>
          </AppText>
        </View>
        <TextField
          name="code"
          label={t('auth.code.label')}
          hint={t('auth.code.hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        <View>
          <Button
            label={t('auth.code.resend')}
            variant="link"
            isBusy={isResending}
            needsConnection
            onPress={resendCode}
          />
          {children}
        </View>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '600',
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
