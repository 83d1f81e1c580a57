import type Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { type ColorName, colors } from '../../theme';

/** The default export of any module under lucide-react-native/icons. */
export type Glyph = typeof Check;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({
  glyph: GlyphComponent,
  color = 'text',
  size = 20,
}: Props) {
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
