import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { CodeEntryScreen } from '../../components/auth/CodeEntryScreen';
import { Button } from '../../components/common/Button';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useAccountQuery,
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
} from '../../queries/account';
import { showToast } from '../../store/toastStore';

export function EmailVerificationScreen({
  navigation,
}: RouteProps<'EmailVerification'>) {
  const accountQuery = useAccountQuery();
  const verifyEmail = useVerifyEmailMutation();
  const sendCode = useSendVerificationCodeMutation();
  const isFocused = useIsFocused();
  const isVerified = accountQuery.data?.isEmailVerified ?? false;
  const title = t('auth.verification.title');

  // A magic link or another device can also verify the address.
  useEffect(() => {
    if (isVerified && isFocused) {
      showToast(t('auth.verification.done'));
      navigation.goBack();
    }
  }, [isVerified, isFocused, navigation]);

  return (
    <QueryScreen query={accountQuery} title={title} shape="fields">
      {({ email }) => (
        <CodeEntryScreen
          key={email}
          title={title}
          instruction={t('auth.verification.instruction')}
          email={email}
          submitLabel={t('auth.verification.submit')}
          onSubmit={async code => {
            await verifyEmail.mutateAsync({ code });
          }}
          onResend={() => sendCode.mutateAsync()}
        >
          <Button
            label={t('auth.verification.correct')}
            variant="link"
            onPress={() => navigation.navigate('EmailCorrection', { email })}
          />
        </CodeEntryScreen>
      )}
    </QueryScreen>
  );
}
