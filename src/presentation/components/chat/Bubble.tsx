import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { colors, radii, spacing } from '../../theme';

export const BUBBLE_RADIUS = 18;

/** The shape of a message. Its tight corner points to the side of the sender. */
export function Bubble({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: Schema<'MessageDirection'> }) {
  return (
    <View {...viewProps} style={[styles.bubble, styles[direction], style]} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: BUBBLE_RADIUS,
  },
  in: { borderBottomLeftRadius: radii.badge, backgroundColor: colors.raised },
  out: {
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.outgoingBubble,
  },
});
