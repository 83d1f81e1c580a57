import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatBudget, formatSize } from '../../i18n/requestText';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RowHeading } from '../common/RowHeading';
import { Thumbnail } from '../common/Thumbnail';
import { StatusBadge } from './StatusBadge';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked'> {
  request: Schema<'RequestSummary'>;
  variant?: 'solid' | 'selected';
  isStatusHidden?: boolean;
  accessory?: ReactNode;
  onPress(): void;
}

function listBadgeLabels(request: Schema<'RequestSummary'>): string[] {
  const { placement, sizeCm, budgetMinor, currency } = request;
  return [
    placement ?? '',
    formatSize(sizeCm),
    formatBudget(budgetMinor, currency),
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
  return (
    <Card {...cardProps} style={styles.card}>
      <View>
        <Thumbnail
          url={request.thumbnailUrl}
          name={request.clientName}
          size={80}
        />
        {request.isShortlisted && (
          <View
            role="img"
            aria-label={t('requests.shortlisted')}
            style={styles.star}
          >
            <Icon glyph={Star} color="textOnGold" size={14} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <RowHeading
          title={request.clientName}
          timestamp={request.submittedAt}
          isUnread={request.hasUnreadMessages}
        />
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
  star: {
    position: 'absolute',
    top: -spacing.xs,
    left: -spacing.xs,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.gold,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
});
