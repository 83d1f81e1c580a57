import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Puts buttons or fields side by side. `weights` gives their relative widths, equal by default. */
export function Columns({
  weights = [],
  children,
}: PropsWithChildren<{ weights?: number[] }>) {
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((column, index) => (
          <View key={column.key} style={{ flex: weights[index] ?? 1 }}>
            {column}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
});
