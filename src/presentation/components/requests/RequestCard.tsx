import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Thumbnail } from '../common/Thumbnail';
import { UnreadDot } from '../common/UnreadDot';
import { StatusBadge } from './StatusBadge';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked'> {
  request: Schema<'RequestSummary'>;
  isStatusHidden?: boolean;
  accessory?: ReactNode;
  onPress(): void;
}

function listBadgeLabels(request: Schema<'RequestSummary'>): string[] {
  const { placement, sizeCm, budgetMinor, currency } = request;
  return [
    placement ?? '',
    sizeCm === undefined ? '' : t('requests.size', { size: sizeCm }),
    budgetMinor === undefined ? '' : formatMoney(budgetMinor, currency),
    request.isFlash ? t('requests.flash') : '',
    request.isFirstTattoo ? t('requests.firstTattoo') : '',
  ].filter(Boolean);
}

export function RequestCard({
  request,
  isStatusHidden = false,
  accessory,
  ...cardProps
}: Props) {
  const clock = useWallClock();
  return (
    <Card {...cardProps} style={styles.card}>
      <Thumbnail
        url={request.thumbnailUrl}
        name={request.clientName}
        size={80}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="barTitle" numberOfLines={1} style={styles.name}>
            {request.clientName}
          </AppText>
          {request.isShortlisted && (
            <View role="img" aria-label={t('requests.shortlisted')}>
              <Icon glyph={Star} color="gold" size={15} />
            </View>
          )}
          <AppText variant="secondary" style={styles.age}>
            {formatAge(clock, request.submittedAt)}
          </AppText>
          {request.hasUnreadMessages && <UnreadDot />}
        </View>
        {request.idea ? (
          <AppText variant="secondary" numberOfLines={1}>
            {request.idea}
          </AppText>
        ) : null}
        <View style={styles.badges}>
          {!isStatusHidden && <StatusBadge status={request.status} />}
          {listBadgeLabels(request).map((label, index) => (
            <Badge key={index} label={label} />
          ))}
        </View>
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
  },
  text: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0, marginLeft: 'auto' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
});
