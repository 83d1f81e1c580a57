import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useIsOffline } from '../../store/connectivityStore';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'textOnGold',
  secondary: 'text',
  danger: 'danger',
  link: 'gold',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: Glyph;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the app is offline. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  needsConnection = false,
  style,
}: Props) {
  const isOffline = useIsOffline();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || (needsConnection && isOffline)}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {!isBusy && icon && (
        <Icon glyph={icon} color={color} size={isCompact ? 16 : 20} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  primary: { backgroundColor: colors.gold },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.dangerTint },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
