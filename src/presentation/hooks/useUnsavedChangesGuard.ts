import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../i18n';
import { requestConfirmation } from '../store/confirmationStore';

interface UnsavedChangesGuard {
  /** Lets the screen close without the question, after its changes were saved or deleted. */
  allowLeaving(): void;
}

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.unsavedChanges.title'),
    message: t('common.unsavedChanges.message'),
    confirmLabel: t('common.unsavedChanges.discard'),
    cancelLabel: t('common.unsavedChanges.keep'),
    isDestructive: true,
  });
}

/** Asks before the screen is left, by any gesture or button, while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
