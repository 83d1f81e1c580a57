import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 50;

/** Shows the current toast at the top, where the keyboard cannot cover it. */
export function ToastOverlay() {
  const toast = useToastStore(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      role="status"
      style={[
        styles.toast,
        toast.isError && styles.error,
        { top: insets.top + spacing.xs },
      ]}
    >
      <Icon
        glyph={toast.isError ? CircleAlert : CircleCheck}
        color={toast.isError ? 'danger' : 'success'}
      />
      <AppText style={styles.message}>{toast.message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.row,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  error: { borderColor: colors.dangerBorder },
  message: { flex: 1 },
});
