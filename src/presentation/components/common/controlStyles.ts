import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../theme';

/** The look that text inputs and picker fields share. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});

/** The `TextInput` props that follow the theme. */
export const themedInputProps = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.gold,
} as const;
