import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { useRequestActions } from '../../hooks/useRequestActions';
import { spacing } from '../../theme';
import { Button } from '../common/Button';

/** Returns the allowed action that takes `request` to its next stage. */
function findPrimaryAction({
  allowedActions,
  openOffer,
}: Schema<'BookingRequest'>) {
  const candidates: Schema<'RequestAction'>[] = openOffer
    ? ['complete', 'confirm']
    : ['complete', 'offerSlot', 'confirm'];
  return candidates.find(action => allowedActions.includes(action));
}

/** The chat opens even without `sendMessage`, because its history stays readable. */
export function RequestDetailFooter({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const { controls, isBusy } = useRequestActions(request);
  const primaryAction = findPrimaryAction(request);
  return (
    <View style={styles.buttons}>
      <Button
        {...controls.sendMessage}
        variant="secondary"
        style={styles.chat}
      />
      {primaryAction && (
        <Button
          {...controls[primaryAction]}
          isBusy={isBusy}
          needsConnection
          style={styles.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chat: { flexGrow: 1, paddingHorizontal: spacing.xs },
  primary: { flexGrow: 2, paddingHorizontal: spacing.xs },
});
