import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  accessibilityLabel?: string;
  trailingIcon?: Glyph;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  accessibilityLabel = label,
  trailingIcon,
  isSelected = false,
  isDisabled = false,
}: Props) {
  const color = isSelected ? 'textOnGold' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={
        role === 'checkbox' || role === 'radio' ? isSelected : undefined
      }
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon glyph={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: { backgroundColor: colors.gold, borderColor: colors.gold },
  label: { flexShrink: 1 },
});
