import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { RemoteImage } from '../common/RemoteImage';
import { galleryStyles } from './galleryStyles';

interface Props {
  design: Schema<'FlashDesign'>;
  onPress?(design: Schema<'FlashDesign'>): void;
}

export const FlashDesignCard = memo(({ design, onPress }: Props) => (
  <View style={galleryStyles.flashCell}>
    <Card onPress={onPress && (() => onPress(design))} style={styles.card}>
      <View style={galleryStyles.square}>
        <RemoteImage
          url={design.thumbnailUrl}
          style={[StyleSheet.absoluteFill, design.isTaken && styles.taken]}
        />
        {design.isTaken && (
          <View style={galleryStyles.cornerBadge}>
            <Badge label={t('portfolio.flash.taken')} />
          </View>
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {design.title}
        </AppText>
        <AppText variant="secondary">
          {t('portfolio.flash.details', {
            sizeCm: design.sizeCm,
            duration: formatDuration(design.durationMin),
          })}
        </AppText>
        <View style={styles.priceRow}>
          <AppText variant="bodyStrong" color="gold">
            {formatMoney(design.priceMinor, design.currency)}
          </AppText>
          {!design.isRepeatable && (
            <AppText variant="secondary">{t('portfolio.flash.oneOff')}</AppText>
          )}
        </View>
      </View>
    </Card>
  </View>
));

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6 },
  taken: { opacity: 0.35 },
  details: { flexGrow: 1, padding: 6, paddingTop: spacing.sm },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
});
