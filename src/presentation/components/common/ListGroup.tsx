import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
