import type { ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipScroller(
  scrollProps: ComponentPropsWithRef<typeof ScrollView>,
) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
