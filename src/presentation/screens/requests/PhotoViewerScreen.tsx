import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { Badge } from '../../components/common/Badge';
import { IconButton } from '../../components/common/IconButton';
import { FittedPhoto } from '../../components/requests/FittedPhoto';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme';

function renderPhoto(url: string) {
  return <FittedPhoto url={url} />;
}

export function PhotoViewerScreen({
  navigation,
  route,
}: RouteProps<'PhotoViewer'>) {
  const { urls, initialIndex } = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const positionText = t('common.photos.position', {
    position: index + 1,
    total: urls.length,
  });

  return (
    <View style={styles.screen}>
      <View
        accessible
        role="slider"
        aria-label={positionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          galleryRef.current?.setIndex(
            nativeEvent.actionName === 'increment' ? index + 1 : index - 1,
          )
        }
        style={styles.screen}
      >
        <Gallery
          ref={galleryRef}
          data={urls}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          gap={spacing.lg}
          windowSize={3}
          onIndexChange={setIndex}
        />
      </View>
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {urls.length > 1 && <Badge label={positionText} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.tabBar },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
