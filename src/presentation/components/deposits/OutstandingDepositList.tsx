import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../domain/money';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import {
  useOutstandingDepositsQuery,
  usePaymentTotalsQuery,
} from '../../queries/deposits';
import { EmptyState } from '../common/EmptyState';
import { FigureRow } from '../common/FigureRow';
import { ListGroup } from '../common/ListGroup';
import { PagedList } from '../common/PagedList';
import { DepositCard } from './DepositCard';
import { PaymentInstructionsPrompt } from './PaymentInstructionsPrompt';

export function OutstandingDepositList() {
  const clock = useWallClock();
  const today = clock.getToday();
  const depositsQuery = useOutstandingDepositsQuery();
  const totalsQuery = usePaymentTotalsQuery(today);

  return (
    <PagedList
      query={depositsQuery}
      onRefresh={totalsQuery.refetch}
      keyExtractor={deposit => deposit.requestId}
      renderItem={({ item }) => <DepositCard deposit={item} />}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {totalsQuery.data && (
            <ListGroup>
              {totalsQuery.data.map(({ currency, ...total }) => (
                <FigureRow
                  key={currency}
                  figures={[
                    {
                      label: t('deposits.shortState.overdue'),
                      value: formatMoney(total.overdueMinor, currency),
                      color: total.overdueMinor > 0 ? 'danger' : 'text',
                    },
                    {
                      label: t('deposits.shortState.due'),
                      value: formatMoney(total.dueMinor, currency),
                    },
                    {
                      label: t('deposits.totals.receivedInMonth', {
                        month: clock.formatPattern(today, 'MMM'),
                      }),
                      value: formatMoney(total.receivedMinor, currency),
                    },
                  ]}
                />
              ))}
            </ListGroup>
          )}
          <PaymentInstructionsPrompt />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={Wallet}
          title={t('deposits.outstanding.emptyTitle')}
          message={t('deposits.outstanding.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
});
