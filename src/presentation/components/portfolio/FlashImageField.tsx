import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { RemoteImage } from '../common/RemoteImage';
import { UploadProgress } from '../common/UploadProgress';
import { galleryStyles } from './galleryStyles';

interface Props {
  url?: string;
  /** Set while the image uploads. */
  progress?: number;
  error?: string;
  onPress(): void;
}

export function FlashImageField({ url, progress, error, onPress }: Props) {
  return (
    <FieldFrame label={t('portfolio.flash.image')} error={error}>
      <Card
        variant={error ? 'danger' : 'solid'}
        onPress={onPress}
        style={styles.card}
      >
        <View style={[galleryStyles.square, styles.image]}>
          {url ? (
            <RemoteImage url={url} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon glyph={ImagePlus} color="gold" size={28} />
          )}
          {progress !== undefined && <UploadProgress progress={progress} />}
        </View>
        <AppText variant="bodyStrong" color="gold" style={styles.label}>
          {t(
            url ? 'portfolio.flash.changeImage' : 'portfolio.flash.chooseImage',
          )}
        </AppText>
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 6,
  },
  image: { width: 120, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
