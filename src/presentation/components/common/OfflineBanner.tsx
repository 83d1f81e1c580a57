import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useIsOffline } from '../../store/connectivityStore';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

function SavedAtText({ savedAt }: { savedAt: number }) {
  const clock = useWallClock();
  return clock.getDate(savedAt) === clock.getToday()
    ? t('common.offline.savedAt', { time: clock.formatTime(savedAt) })
    : t('common.offline.savedOn', { date: clock.formatDate(savedAt) });
}

/** Renders only while offline. `savedAt` is the `dataUpdatedAt` of the content on screen. */
export function OfflineBanner({ savedAt }: { savedAt?: number }) {
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon glyph={WifiOff} color="gold" size={18} />
      <AppText variant="label">{t('common.offline.label')}</AppText>
      <AppText variant="secondary" style={styles.detail}>
        {savedAt ? (
          <SavedAtText savedAt={savedAt} />
        ) : (
          t('common.offline.waiting')
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  detail: { flex: 1 },
});
