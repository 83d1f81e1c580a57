import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { RequestContent } from '../../../domain/requestContent';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Thumbnail } from '../common/Thumbnail';
import { StatusBadge } from '../requests/StatusBadge';

export function ClientHistoryRow({ request }: { request: RequestContent }) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const { appointments = [], billing, placement } = request;
  const noShowCount = appointments.filter(({ isNoShow }) => isNoShow).length;
  const appointmentDates = appointments
    .filter(({ status, isNoShow }) => status !== 'cancelled' || isNoShow)
    .map(({ startAt }) => clock.formatDate(startAt));

  return (
    <Card
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
      style={styles.card}
    >
      <Thumbnail
        url={request.thumbnailUrl}
        name={request.clientName}
        size={68}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {request.idea || t('clients.detail.untitledRequest')}
        </AppText>
        <AppText variant="secondary">
          {appointmentDates.join(' · ') ||
            t('clients.detail.submitted', {
              date: clock.formatDate(request.submittedAt),
            })}
        </AppText>
        <View style={styles.badges}>
          <StatusBadge status={request.status} />
          {noShowCount > 0 && (
            <Badge
              label={t('clients.noShowCount', { count: noShowCount })}
              tone="gold"
            />
          )}
          {placement ? <Badge label={placement} /> : null}
          {billing?.priceMinor !== undefined && (
            <Badge label={formatMoney(billing.priceMinor, billing.currency)} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 10 },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
