import { object } from 'yup';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { Button } from '../../components/common/Button';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useCredentialsMutation } from '../../queries/auth';
import {
  newPasswordSchema,
  requiredEmailSchema,
} from '../../validation/authSchemas';

const validationSchema = object({
  email: requiredEmailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation, route }: RouteProps<'SignUp'>) {
  const signUp = useCredentialsMutation('/auth/sign-up');
  const form = useForm({
    initialValues: { email: route.params.email, password: '' },
    validationSchema,
    onSubmit: credentials => signUp.mutateAsync(credentials),
  });

  return (
    <WelcomeLayout
      form={form}
      tagline={t('auth.signUp.tagline')}
      alternative={{
        prompt: t('auth.signUp.signInPrompt'),
        label: t('auth.signIn.submit'),
        onPress: navigation.goBack,
      }}
    >
      <CredentialFields isNewPassword onSubmit={form.submitForm} />
      <Button
        label={t('auth.signUp.submit')}
        isBusy={form.isSubmitting}
        needsConnection
        onPress={form.submitForm}
      />
    </WelcomeLayout>
  );
}
