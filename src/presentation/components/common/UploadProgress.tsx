import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { t } from '../../i18n';
import { colors } from '../../theme';

/** Covers its parent, usually the image being uploaded. `progress` runs from 0 to 1. */
export function UploadProgress({ progress }: { progress: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Circle
        progress={progress}
        animated={false}
        size={36}
        borderWidth={0}
        color={colors.gold}
        unfilledColor={colors.textSecondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});
