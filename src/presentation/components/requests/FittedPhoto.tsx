import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { RemoteImage } from '../common/RemoteImage';

/** A photo at the largest size that fits the window, so that panning stops at its edges. */
export function FittedPhoto({ url }: { url: string }) {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <EmptyState icon={ImageOff} title={t('requests.photoFailed')} />;
  }
  return (
    <View
      style={fitContainer(aspectRatio ?? width / height, { width, height })}
    >
      {aspectRatio === undefined && (
        <ActivityIndicator
          size="large"
          color={colors.gold}
          style={StyleSheet.absoluteFill}
        />
      )}
      <RemoteImage
        url={url}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
