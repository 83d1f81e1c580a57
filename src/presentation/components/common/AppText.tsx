import { Text, type TextProps } from 'react-native';
import { type ColorName, colors, typography } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary colour for the `secondary` and `caption` variants. */
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: Props) {
  const defaultColor =
    variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        style,
      ]}
    />
  );
}
