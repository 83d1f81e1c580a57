import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { t } from '../../i18n';
import {
  resolveConfirmation,
  useConfirmationStore,
} from '../../store/confirmationStore';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Shows the question of `requestConfirmation`. It is not a native modal, so it cannot collide with one. */
export function ConfirmationModal() {
  const pending = useConfirmationStore(state => state.pending);
  const { width, height } = useWindowDimensions();
  if (!pending) {
    return null;
  }
  const cancel = () => resolveConfirmation(false);

  return (
    <Modal
      isVisible
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      animationIn="fadeIn"
      animationInTiming={150}
      onModalWillShow={Keyboard.dismiss}
      onBackdropPress={cancel}
      onBackButtonPress={cancel}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={pending.title}
        style={styles.dialog}
      >
        <AppText role="heading" variant="heading">
          {pending.title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {pending.message}
        </AppText>
        <Button
          label={pending.confirmLabel}
          variant={pending.isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          label={pending.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={cancel}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.md },
});
