import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of a `ListGroup` with up to three labelled numbers. It wraps when they do not fit. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={styles.figure}
        >
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="heading" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: 14,
  },
  figure: { flexGrow: 1, minWidth: '30%', gap: 2 },
});
