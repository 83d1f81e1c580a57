import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { useRequestActions } from '../../hooks/useRequestActions';
import { spacing } from '../../theme';
import { Button } from '../common/Button';

/** The chat opens even without `sendMessage`, because its history stays readable. */
export function RequestDetailFooter({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const { controls, primaryAction, isBusy } = useRequestActions(request);
  return (
    <View style={styles.buttons}>
      <Button
        {...controls.sendMessage}
        variant={primaryAction ? 'secondary' : 'primary'}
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
