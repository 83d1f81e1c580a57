import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../../domain/personName';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

interface Props {
  url?: string;
  /** Its initials show when there is no image. */
  name: string;
  size: number;
  isRound?: boolean;
}

export function Thumbnail({ url, name, size, isRound = false }: Props) {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        isRound && styles.round,
        { width: size, height: size },
      ]}
    >
      <AppText
        variant={size > 56 ? 'heading' : 'bodyStrong'}
        color="gold"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
      {url ? <RemoteImage url={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  round: { borderRadius: radii.round },
});
