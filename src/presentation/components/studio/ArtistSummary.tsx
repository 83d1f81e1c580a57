import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Thumbnail } from '../common/Thumbnail';

function getPageStatus(
  isPublished: boolean,
  isIntakeOpen: boolean | undefined,
): { label: string; color: ColorName } {
  if (!isPublished) {
    return { label: t('studio.status.unpublished'), color: 'textSecondary' };
  }
  if (isIntakeOpen === undefined) {
    return { label: t('studio.published'), color: 'success' };
  }
  return isIntakeOpen
    ? { label: t('studio.status.open'), color: 'success' }
    : { label: t('studio.status.closed'), color: 'gold' };
}

/** The avatar, name and page status. `isIntakeOpen` is undefined until the intake has loaded. */
export function ArtistSummary({ isIntakeOpen }: { isIntakeOpen?: boolean }) {
  const { avatarUrl, displayName, published } = useProfile();
  const status = getPageStatus(published, isIntakeOpen);

  return (
    <View style={styles.row}>
      <Thumbnail url={avatarUrl} name={displayName} size={56} isRound />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="secondary" color={status.color}>
          {status.label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
