import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

/** Lays chips out in lines that wrap. */
export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
