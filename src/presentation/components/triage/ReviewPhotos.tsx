import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../../domain/requestContent';
import { radii, spacing } from '../../theme';
import { PhotoMosaic } from '../requests/PhotoMosaic';
import { PhotoTile } from '../requests/PhotoTile';

const COVER_HEIGHT_FRACTION = 0.36;
const MIN_HEIGHT_FOR_THUMBNAILS = 740;

/** Shows `photos` as large as leaves the idea and the short answers visible without scrolling. */
export function ReviewPhotos({ photos }: { photos: Photo[] }) {
  const { height } = useWindowDimensions();
  if (photos.length > 1 && height < MIN_HEIGHT_FOR_THUMBNAILS) {
    return <PhotoMosaic photos={photos} />;
  }
  return (
    <>
      <PhotoTile
        photos={photos}
        index={0}
        isLarge
        style={{ height: height * COVER_HEIGHT_FRACTION }}
      />
      {photos.length > 1 && (
        <View style={styles.thumbnails}>
          {photos.slice(1).map((_photo, index) => (
            <PhotoTile
              key={index}
              photos={photos}
              index={index + 1}
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: 64, height: 64, borderRadius: radii.thumbnail },
});
