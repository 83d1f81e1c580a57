import { CodeEntryScreen } from '../../components/auth/CodeEntryScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useRequestMagicLinkMutation,
  useVerifyMagicLinkMutation,
} from '../../queries/auth';
import { useSessionStore } from '../../store/sessionStore';

/** Signs in by code. `PasswordScreen` also opens and closes it, for a forgotten current password. */
export function MagicLinkCodeScreen({ route }: RouteProps<'MagicLinkCode'>) {
  const { email } = route.params;
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const requestMagicLink = useRequestMagicLinkMutation();
  const verifyMagicLink = useVerifyMagicLinkMutation();

  return (
    <CodeEntryScreen
      title={t(
        isSignedIn ? 'auth.magicLink.signedInTitle' : 'auth.magicLink.title',
      )}
      instruction={t('auth.magicLink.instruction')}
      email={email}
      submitLabel={t('auth.code.submit')}
      onSubmit={code => verifyMagicLink.mutateAsync({ email, code })}
      onResend={() => requestMagicLink.mutateAsync(email)}
    />
  );
}
