import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  variant?: 'solid' | 'dashed' | 'selected' | 'danger';
  onPress?(): void;
  onLongPress?(): void;
}

export function Card({
  variant = 'solid',
  onPress,
  onLongPress,
  style,
  ...viewProps
}: Props) {
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable
      {...viewProps}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.card, borderWidth: 1 },
  solid: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  dashed: { borderStyle: 'dashed', borderColor: colors.controlBorder },
  selected: { backgroundColor: colors.goldTint, borderColor: colors.gold },
  danger: { backgroundColor: colors.card, borderColor: colors.dangerBorder },
});
