import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { useRequestActions } from '../../hooks/useRequestActions';
import { colors, spacing } from '../../theme';
import { Button } from '../common/Button';
import { UnreadDot } from '../common/UnreadDot';

/** The chat opens even without `sendMessage`, because its history stays readable. */
export function RequestDetailFooter({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const { controls, primaryAction, isBusy } = useRequestActions(request);
  return (
    <View style={styles.buttons}>
      <View style={styles.chat}>
        <Button
          {...controls.sendMessage}
          variant={primaryAction ? 'secondary' : 'primary'}
          style={styles.button}
        />
        {request.hasUnreadMessages && (
          <UnreadDot
            style={[styles.unreadDot, !primaryAction && styles.unreadDotOnGold]}
          />
        )}
      </View>
      {primaryAction && (
        <Button
          {...controls[primaryAction]}
          isBusy={isBusy}
          needsConnection
          style={[styles.button, styles.primary]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { paddingHorizontal: spacing.xs },
  chat: { flexGrow: 1 },
  primary: { flexGrow: 2 },
  unreadDot: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: 17,
    height: 17,
    borderWidth: 3,
    borderColor: colors.screen,
    pointerEvents: 'none',
  },
  unreadDotOnGold: { backgroundColor: colors.text },
});
