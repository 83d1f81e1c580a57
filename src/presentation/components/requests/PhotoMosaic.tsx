import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/requestContent';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { PhotoTile } from './PhotoTile';

const TILE_COUNT = 3;

/** Up to three of `photos`, the first one large. The last tile counts the rest. */
export function PhotoMosaic({ photos }: { photos: Photo[] }) {
  if (photos.length <= 1) {
    return (
      <PhotoTile photos={photos} index={0} isLarge style={styles.single} />
    );
  }
  if (photos.length === 2) {
    return (
      <View style={styles.row}>
        <PhotoTile photos={photos} index={0} isLarge style={styles.square} />
        <PhotoTile photos={photos} index={1} isLarge style={styles.square} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <PhotoTile photos={photos} index={0} isLarge style={styles.square} />
      <View style={styles.column}>
        <PhotoTile photos={photos} index={1} style={styles.small} />
        <PhotoTile photos={photos} index={2} style={styles.small}>
          {photos.length > TILE_COUNT && (
            <View style={styles.overflow}>
              <AppText variant="heading">
                {t('requests.detail.morePhotos', {
                  count: photos.length - TILE_COUNT,
                })}
              </AppText>
            </View>
          )}
        </PhotoTile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  single: { width: '100%', aspectRatio: 1.2 },
  row: { flexDirection: 'row', gap: spacing.sm },
  square: { flex: 2, aspectRatio: 1 },
  column: { flex: 1, gap: spacing.sm },
  small: { flex: 1 },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});
