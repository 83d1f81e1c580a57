import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDueDate } from '../../i18n/depositText';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Thumbnail } from '../common/Thumbnail';
import { Touchable } from '../common/Touchable';
import { DepositActions } from './DepositActions';
import { DepositReportNote } from './DepositReportNote';

export const DepositCard = memo(
  ({ deposit }: { deposit: Schema<'Deposit'> }) => {
    const navigation = useNavigation();
    const clock = useWallClock();
    const { requestId, clientName, depositState } = deposit;
    const isOverdue = depositState === 'overdue';

    return (
      <Card variant={isOverdue ? 'danger' : 'solid'} style={styles.card}>
        <Touchable
          onPress={() => navigation.navigate('RequestDetail', { requestId })}
          style={styles.summary}
        >
          <Thumbnail url={deposit.thumbnailUrl} name={clientName} size={60} />
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <AppText variant="barTitle" numberOfLines={2} style={styles.text}>
                {clientName}
              </AppText>
              <AppText variant="barTitle">
                {formatMoney(deposit.outstandingMinor, deposit.currency)}
              </AppText>
            </View>
            <AppText variant="label" color={isOverdue ? 'danger' : 'gold'}>
              {formatDueDate(clock, deposit.depositDueAt, depositState)}
            </AppText>
            {deposit.nextAppointmentAt ? (
              <AppText variant="secondary">
                {t('deposits.outstanding.appointment', {
                  date: clock.formatDate(deposit.nextAppointmentAt),
                })}
              </AppText>
            ) : null}
            {deposit.depositRemindedAt ? (
              <AppText variant="secondary">
                {t('deposits.billing.reminded', {
                  date: clock.formatDateTime(deposit.depositRemindedAt),
                })}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        {deposit.depositReportedAt ? (
          <DepositReportNote
            clientName={clientName}
            reportedAt={deposit.depositReportedAt}
          />
        ) : null}
        <DepositActions key={deposit.outstandingMinor} {...deposit} />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, minWidth: 0 },
  titleLine: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginRight: spacing.xs,
    marginBottom: 2,
  },
});
