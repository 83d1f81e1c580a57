import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { RemoteImage } from '../common/RemoteImage';
import { Touchable } from '../common/Touchable';
import { UploadProgress } from '../common/UploadProgress';
import { Bubble, BUBBLE_RADIUS } from './Bubble';

interface Props extends Pick<
  Schema<'Message'>,
  'direction' | 'body' | 'imageUrl' | 'thumbnailUrl'
> {
  /** The body stands in for content that cannot be shown, such as a voice note. */
  isPlaceholder?: boolean;
  uploadProgress?: number;
}

export function MessageBubble({
  direction,
  body,
  imageUrl,
  thumbnailUrl,
  isPlaceholder = false,
  uploadProgress,
}: Props) {
  const navigation = useNavigation();
  const hasPhoto = imageUrl !== undefined;

  return (
    <Bubble direction={direction} style={hasPhoto && styles.photoBubble}>
      {hasPhoto && (
        <Touchable
          aria-label={t('chat.message.openPhoto')}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              urls: [imageUrl],
              initialIndex: 0,
            })
          }
          style={styles.photo}
        >
          <RemoteImage
            url={thumbnailUrl ?? imageUrl}
            style={StyleSheet.absoluteFill}
          />
          {uploadProgress !== undefined && (
            <UploadProgress progress={uploadProgress} />
          )}
        </Touchable>
      )}
      {body !== '' && (
        <AppText
          selectable
          aria-label={t(`chat.message.spoken.${direction}`, { text: body })}
          style={[
            hasPhoto && styles.caption,
            isPlaceholder && styles.placeholder,
          ]}
        >
          {body}
        </AppText>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  photoBubble: {
    width: 208,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  photo: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: BUBBLE_RADIUS - spacing.xs,
    backgroundColor: colors.card,
  },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
  placeholder: { fontStyle: 'italic', color: colors.textSecondary },
});
