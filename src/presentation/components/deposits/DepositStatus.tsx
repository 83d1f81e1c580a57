import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDepositTerm, formatDueDate } from '../../i18n/depositText';
import { useProfile, useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { DepositActions } from './DepositActions';
import { DepositBadge } from './DepositBadge';
import { DepositReportNote } from './DepositReportNote';

/** The deposit of a request, with its actions while it is due or overdue. */
export function DepositStatus({
  request,
}: {
  request: Schema<'BookingRequest'>;
}) {
  const clock = useWallClock();
  const { depositDueHours } = useProfile();
  const {
    currency,
    depositMinor = 0,
    depositDueAt,
    depositOutstandingMinor: outstandingMinor,
    depositReportedAt,
    depositState,
    paidMinor,
  } = request.billing;
  const isDeducted =
    depositState === 'refunded' || depositState === 'forfeited';

  const details: string[] = [];
  if (outstandingMinor > 0) {
    details.push(
      depositDueAt
        ? formatDueDate(clock, depositDueAt, depositState)
        : t('deposits.dueDate.afterBooking', {
            term: formatDepositTerm(depositDueHours),
          }),
    );
    if (outstandingMinor < depositMinor) {
      details.push(
        t('deposits.billing.outstanding', {
          amount: formatMoney(outstandingMinor, currency),
        }),
      );
    }
  }

  return (
    <>
      <ListRow
        title={t('deposits.pricing.depositAmount', {
          amount: formatMoney(depositMinor, currency),
        })}
        subtitle={details.join('\n')}
        accessory={
          isDeducted && paidMinor > 0 ? (
            <Badge label={t(`deposits.partialState.${depositState}`)} />
          ) : (
            <DepositBadge state={depositState} isShort />
          )
        }
      />
      {(depositState === 'due' || depositState === 'overdue') && (
        <View style={styles.actions}>
          {depositReportedAt ? (
            <DepositReportNote
              clientName={request.clientName}
              reportedAt={depositReportedAt}
            />
          ) : null}
          <DepositActions
            key={outstandingMinor}
            requestId={request.id}
            clientName={request.clientName}
            outstandingMinor={outstandingMinor}
            currency={currency}
            canRemind={request.allowedActions.includes('sendMessage')}
            depositState={depositState}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingBottom: 14 },
});
