import { t } from '../i18n';
import { requestConfirmation } from '../store/confirmationStore';
import { showError } from '../store/toastStore';
import { useSessionActions } from './useSession';

/** Returns a function that asks and then signs out. It also works offline. */
export function useSignOut(): () => Promise<void> {
  const { endSession } = useSessionActions();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endSession().catch(showError);
    }
  };
}
