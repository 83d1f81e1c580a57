import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { usePublishHealedPhotoMutation } from '../../queries/healedPhotos';
import { showToast } from '../../store/toastStore';
import { radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { PhotoTile } from '../requests/PhotoTile';

interface Props {
  requestId: string;
  photo: Schema<'HealedPhoto'>;
  /** Every healed photo of the request, for the viewer. */
  photos: Schema<'HealedPhoto'>[];
}

export function HealedPhotoRow({ requestId, photo, photos }: Props) {
  const clock = useWallClock();
  const publishPhoto = usePublishHealedPhotoMutation(requestId);

  return (
    <View style={styles.row}>
      <PhotoTile
        photos={photos}
        index={photos.indexOf(photo)}
        style={styles.photo}
      />
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {t(
              photo.isPostingPermitted
                ? 'portfolio.healed.permitted'
                : 'portfolio.healed.notPermitted',
            )}
          </AppText>
          <AppText variant="secondary">
            {t('portfolio.healed.sentOn', {
              date: clock.formatDate(photo.createdAt),
            })}
          </AppText>
        </View>
        {photo.isInPortfolio && (
          <Badge label={t('portfolio.healed.published')} tone="success" />
        )}
        {photo.isPostingPermitted && !photo.isInPortfolio && (
          <Button
            label={t('portfolio.healed.publish')}
            icon={ImagePlus}
            variant="secondary"
            isCompact
            isBusy={publishPhoto.isPending}
            needsConnection
            onPress={() =>
              publishPhoto.mutate(photo.id, {
                onSuccess: () =>
                  showToast(t('portfolio.healed.publishedToast')),
              })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
  },
  photo: { width: 92, height: 92, borderRadius: radii.thumbnail },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
});
