import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { hasErrorCode } from '../../../data/api/ApiError';
import { CredentialFields } from '../../components/auth/CredentialFields';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useCredentialsMutation,
  useRequestMagicLinkMutation,
} from '../../queries/auth';
import { spacing } from '../../theme';
import {
  currentPasswordSchema,
  requiredEmailSchema,
} from '../../validation/authSchemas';

const SCHEMAS_BY_METHOD = {
  password: object({
    email: requiredEmailSchema,
    password: currentPasswordSchema,
  }),
  magicLink: object({ email: requiredEmailSchema }),
};

type SignInMethod = keyof typeof SCHEMAS_BY_METHOD;

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const signIn = useCredentialsMutation('/auth/sign-in');
  const requestMagicLink = useRequestMagicLinkMutation();
  const methodRef = useRef<SignInMethod>('password');

  const form = useForm({
    initialValues: { email: '', password: '' },
    validationSchema: () => SCHEMAS_BY_METHOD[methodRef.current],
    onSubmit: async (credentials, { setFieldError }) => {
      if (methodRef.current === 'magicLink') {
        const email = credentials.email.trim();
        await requestMagicLink.mutateAsync(email);
        navigation.navigate('MagicLinkCode', { email });
        return;
      }
      await signIn.mutateAsync(credentials).catch(error => {
        if (!hasErrorCode(error, 'invalid_credentials')) {
          throw error;
        }
        setFieldError('password', error.problem.detail);
      });
    },
  });

  function submitWithMethod(method: SignInMethod): void {
    methodRef.current = method;
    form.submitForm();
  }

  return (
    <WelcomeLayout
      form={form}
      tagline={t('auth.signIn.tagline')}
      alternative={{
        prompt: t('auth.signIn.signUpPrompt'),
        label: t('auth.signIn.signUp'),
        onPress: () =>
          navigation.navigate('SignUp', { email: form.values.email }),
      }}
    >
      <CredentialFields onSubmit={() => submitWithMethod('password')} />
      <View style={styles.actions}>
        <Button
          label={t('auth.signIn.submit')}
          isBusy={signIn.isPending}
          isDisabled={form.isSubmitting}
          needsConnection
          onPress={() => submitWithMethod('password')}
        />
        <Button
          label={t('auth.signIn.requestLink')}
          icon={Mail}
          variant="secondary"
          isBusy={requestMagicLink.isPending}
          isDisabled={form.isSubmitting}
          needsConnection
          onPress={() => submitWithMethod('magicLink')}
        />
        {hasErrorCode(signIn.error, 'invalid_credentials') && (
          <AppText variant="secondary" style={styles.advice}>
            {t('auth.signIn.forgotten')}
          </AppText>
        )}
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  advice: { textAlign: 'center' },
});
