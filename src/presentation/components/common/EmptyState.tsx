import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
}

/** `children` hold the action that fills the screen. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon glyph={icon} color="gold" size={36} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: 48,
    paddingBottom: spacing.xxl,
  },
  iconCircle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.goldTint,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { minWidth: 136, gap: spacing.sm, marginTop: spacing.xs },
});
