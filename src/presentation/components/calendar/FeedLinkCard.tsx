import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useServices } from '../../providers/dependencies';
import { showError, showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { controlStyles } from '../common/controlStyles';

export function FeedLinkCard({ url }: { url: string }) {
  const { clipboard, shareDialog } = useServices();

  function copyLink() {
    clipboard.copyText(url);
    showToast(t('calendar.feed.copied'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('calendar.feed.link')}</AppText>
        <Badge label={t('calendar.feed.on')} tone="success" />
      </View>
      <View style={controlStyles.box}>
        <AppText variant="secondary" numberOfLines={1} style={styles.url}>
          {url}
        </AppText>
      </View>
      <Columns>
        <Button
          label={t('calendar.feed.copy')}
          icon={Copy}
          variant="secondary"
          isCompact
          onPress={copyLink}
        />
        <Button
          label={t('common.share')}
          icon={Share}
          variant="secondary"
          isCompact
          onPress={() => shareDialog.shareLink(url).catch(showError)}
        />
      </Columns>
      <AppText variant="secondary">{t('calendar.feed.privacy')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  url: { flex: 1 },
});
