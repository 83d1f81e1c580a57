import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'onLayout'> {
  label: string;
  role: 'checkbox' | 'radio';
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
}

/** Holds `GridCell`s, four to a line. */
export function Grid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

/** A selectable short value, such as a time. `children` go under the label. */
export function GridCell({
  label,
  role,
  accessibilityLabel = label,
  isSelected,
  onPress,
  onLayout,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View style={styles.column} onLayout={onLayout}>
      <Touchable
        role={role}
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <AppText
          variant="label"
          color={isSelected ? 'textOnGold' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  column: { width: '25%', padding: spacing.xs },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: { backgroundColor: colors.gold, borderColor: colors.gold },
  label: { textAlign: 'center' },
});
