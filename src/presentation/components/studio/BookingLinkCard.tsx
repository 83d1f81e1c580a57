import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShareBookingLink } from '../../hooks/useShareBookingLink';
import { t } from '../../i18n';
import { useServices } from '../../providers/dependencies';
import { useProfile } from '../../providers/profile';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { controlStyles } from '../common/controlStyles';
import { PublishedToggle } from './PublishedToggle';

/** The public link and its actions. `children` go beside the Published toggle. */
export function BookingLinkCard({
  onPreview,
  children,
}: PropsWithChildren<{ onPreview?(): void }>) {
  const { clipboard } = useServices();
  const { publicUrl, handle } = useProfile();
  const shareLink = useShareBookingLink();
  const urlPrefix = publicUrl
    .replace(/^https?:\/\//, '')
    .slice(0, -handle.length);

  const copyLink = () => {
    clipboard.copyText(publicUrl);
    showToast(t('studio.link.copied'));
  };

  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    style: styles.action,
  } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>{children}</View>
        <PublishedToggle />
      </View>
      <View style={controlStyles.box}>
        <AppText variant="secondary" style={styles.link}>
          {urlPrefix}
          <AppText variant="label">{handle}</AppText>
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          {...buttonProps}
          label={t('studio.link.copy')}
          icon={Copy}
          onPress={copyLink}
        />
        <Button
          {...buttonProps}
          label={t('common.share')}
          icon={Share}
          onPress={shareLink}
        />
        {onPreview && (
          <Button
            {...buttonProps}
            label={t('studio.link.preview')}
            icon={Eye}
            onPress={onPreview}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  link: { flex: 1, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
