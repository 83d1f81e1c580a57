import Link from 'lucide-react-native/icons/link';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useBackend } from '../../providers/dependencies';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** The link that `handle` would give, before a profile exists. */
export function BookingLinkPreview({ handle }: { handle: string }) {
  const host = useBackend().transport.serverUrl.replace(/^https?:\/\//, '');
  return (
    <Card variant="dashed" style={styles.card}>
      <Icon glyph={Link} color="gold" />
      <View style={styles.text}>
        <AppText variant="secondary">{t('auth.onboarding.link')}</AppText>
        <AppText>
          {host}/
          <AppText
            variant="bodyStrong"
            color={handle ? 'gold' : 'textSecondary'}
          >
            {handle || t('auth.onboarding.handlePlaceholder')}
          </AppText>
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
