import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  /** Usually a `Header`. */
  header?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. It holds the primary action. */
  footer?: ReactNode;
  /** The `dataUpdatedAt` of the content, for the offline banner. */
  savedAt?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, header, offline banner and footer. */
export function Screen({ header, footer, savedAt, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: bottomInset },
        ]}
      >
        {header}
        <OfflineBanner savedAt={savedAt} />
        <View style={styles.content}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
