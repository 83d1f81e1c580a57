import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../store/connectivityStore';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: Glyph;
  /** Replaces the chevron of a pressable row. Null removes it. */
  accessory?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Disables the row while the app is offline. */
  needsConnection?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  onPress,
  accessory = onPress && (
    <Icon glyph={ChevronRight} color="textSecondary" size={18} />
  ),
  isDestructive = false,
  isDisabled = false,
  needsConnection = false,
}: ListRowProps) {
  const isOffline = useIsOffline();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'gold'} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
    </>
  );

  return onPress ? (
    <Touchable
      disabled={isDisabled || (needsConnection && isOffline)}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
