import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { t } from '../../i18n';
import { useVerifyMagicLinkMutation } from '../../queries/auth';
import { useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { colors } from '../../theme';
import { Button } from '../common/Button';
import { CenteredScreen } from '../common/CenteredScreen';
import { EmptyState } from '../common/EmptyState';
import { MagicLinkFailure } from './MagicLinkFailure';

interface Props {
  token: string;
  onClose(): void;
}

/** Signs in with the `token` of a deep link. It asks first if that could replace a session. */
export function MagicLinkModal({ token, onClose }: Props) {
  const [needsConfirmation] = useState(
    () => useSessionStore.getState().status === 'signedIn',
  );
  const verification = useVerifyMagicLinkMutation();

  function verifyToken(): void {
    verification.mutate(
      { token },
      {
        onSuccess: () => {
          showToast(t('auth.magicLink.done'));
          onClose();
        },
      },
    );
  }

  const verifyOnOpen = useEffectEvent(verifyToken);
  useEffect(() => {
    if (!needsConfirmation) {
      verifyOnOpen();
    }
  }, [needsConfirmation]);

  function renderContent() {
    if (verification.error) {
      return (
        <MagicLinkFailure
          error={verification.error}
          onRetry={verifyToken}
          onClose={onClose}
        />
      );
    }
    if (needsConfirmation && verification.isIdle) {
      return (
        <EmptyState
          icon={KeyRound}
          title={t('auth.magicLink.confirmTitle')}
          message={t('auth.magicLink.confirmMessage')}
        >
          <Button
            label={t('auth.code.submit')}
            needsConnection
            onPress={verifyToken}
          />
          <Button
            label={t('auth.notNow')}
            variant="secondary"
            onPress={onClose}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon={KeyRound} title={t('auth.magicLink.verifying')}>
        <ActivityIndicator color={colors.gold} />
      </EmptyState>
    );
  }

  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationInTiming={150}
      onModalWillShow={Keyboard.dismiss}
      onBackButtonPress={() => !verification.isPending && onClose()}
      style={styles.modal}
    >
      <CenteredScreen>{renderContent()}</CenteredScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
