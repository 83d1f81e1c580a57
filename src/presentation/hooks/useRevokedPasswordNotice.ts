import { useEffect } from 'react';
import { t } from '../i18n';
import { navigationRef } from '../navigation/navigationRef';
import { requestConfirmation } from '../store/confirmationStore';
import { useRevokedPasswordStore } from '../store/revokedPasswordStore';

async function offerNewPassword(): Promise<void> {
  const isAccepted = await requestConfirmation({
    title: t('auth.revokedPassword.title'),
    message: t('auth.revokedPassword.message'),
    confirmLabel: t('auth.password.setTitle'),
    cancelLabel: t('auth.notNow'),
  });
  if (isAccepted) {
    navigationRef.navigate('Password', undefined, { pop: true });
  }
}

/** Explains a revoked password once `isNavigatorMounted`, and offers to set a new one. */
export function useRevokedPasswordNotice(isNavigatorMounted: boolean): void {
  const isPending = useRevokedPasswordStore(state => state.isNoticePending);

  useEffect(() => {
    if (isPending && isNavigatorMounted) {
      useRevokedPasswordStore.setState({ isNoticePending: false });
      offerNewPassword();
    }
  }, [isPending, isNavigatorMounted]);
}
