import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Photo } from '../../../domain/requestContent';
import { t } from '../../i18n';
import { colors, radii } from '../../theme';
import { RemoteImage } from '../common/RemoteImage';
import { Touchable } from '../common/Touchable';

interface Props {
  photos: Photo[];
  index: number;
  /** Loads the full image over the thumbnail. */
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows `photos[index]`, and opens all of `photos` in the viewer. */
export function PhotoTile({
  photos,
  index,
  isLarge = false,
  style,
  children,
}: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('common.photos.position', {
        position: index + 1,
        total: photos.length,
      })}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          urls: photos.map(({ imageUrl }) => imageUrl),
          initialIndex: index,
        })
      }
      style={[styles.tile, style]}
    >
      <RemoteImage url={photo.thumbnailUrl} style={StyleSheet.absoluteFill} />
      {isLarge && (
        <RemoteImage url={photo.imageUrl} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
});
