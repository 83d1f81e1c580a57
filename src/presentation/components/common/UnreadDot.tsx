import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { colors, radii } from '../../theme';

export function UnreadDot({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View
      role="img"
      aria-label={t('common.unread')}
      style={[styles.dot, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
});
