import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';

export type BadgeTone = 'neutral' | 'gold' | 'success' | 'danger';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: BadgeTone;
}) {
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText
        variant={tone === 'neutral' ? 'caption' : 'captionStrong'}
        color={tone === 'neutral' ? 'text' : tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { fontSize: 12 },
  neutral: { backgroundColor: colors.raised },
  gold: { backgroundColor: colors.goldTint },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
});
