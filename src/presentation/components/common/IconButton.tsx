import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { Touchable } from './Touchable';
import { UnreadDot } from './UnreadDot';

interface Props {
  icon: Glyph;
  label: string;
  onPress(): void;
  variant?: 'raised' | 'plain' | 'primary';
  hasUnreadDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  hasUnreadDot = false,
  isDisabled = false,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        glyph={icon}
        color={variant === 'primary' ? 'textOnGold' : 'text'}
        size={variant === 'plain' ? 22 : 20}
      />
      {hasUnreadDot && <UnreadDot style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.raised },
  plain: {},
  primary: { backgroundColor: colors.gold },
  dot: { position: 'absolute', top: 9, right: 10 },
});
