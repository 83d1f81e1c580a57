import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PortfolioUpload } from '../../hooks/usePortfolioUploads';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MenuSheet } from '../common/MenuSheet';
import { RemoteImage } from '../common/RemoteImage';
import { Touchable } from '../common/Touchable';
import { UploadProgress } from '../common/UploadProgress';
import { galleryStyles } from './galleryStyles';

interface Props {
  upload: PortfolioUpload;
  onRetry(): void;
  onRemove(): void;
}

export function PortfolioUploadTile({ upload, onRetry, onRemove }: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const failureTitle = t('portfolio.upload.failureTitle');

  return (
    <View style={galleryStyles.photoCell}>
      <View style={galleryStyles.square}>
        <RemoteImage url={upload.file.uri} style={StyleSheet.absoluteFill} />
        {upload.errorMessage ? (
          <Touchable
            aria-label={failureTitle}
            onPress={() => setIsMenuOpen(true)}
            style={styles.failure}
          >
            <Icon glyph={RotateCw} color="danger" size={24} />
            <AppText variant="label">{t('portfolio.upload.failed')}</AppText>
          </Touchable>
        ) : (
          <UploadProgress progress={upload.progress} />
        )}
      </View>
      {isMenuOpen && (
        <MenuSheet
          title={failureTitle}
          items={[
            {
              title: t('common.retry'),
              subtitle: upload.errorMessage,
              icon: RotateCw,
              needsConnection: true,
              onPress: onRetry,
            },
            {
              title: t('common.remove'),
              icon: Trash,
              isDestructive: true,
              onPress: onRemove,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.backdrop,
  },
});
