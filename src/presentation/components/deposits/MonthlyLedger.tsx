import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthStart } from '../../../domain/calendarRange';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import {
  usePaymentsQuery,
  usePaymentTotalsQuery,
} from '../../queries/deposits';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { type Figure, FigureRow } from '../common/FigureRow';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { PagedList } from '../common/PagedList';
import { QueryFallback } from '../common/QueryFallback';
import { PaymentRow } from './PaymentRow';

function listFigures(total: Schema<'PaymentTotal'>): Figure[] {
  return (['received', 'refunded', 'forfeited'] as const).map(name => ({
    label: t(`deposits.totals.${name}`),
    value: formatMoney(total[`${name}Minor`], total.currency),
  }));
}

export function MonthlyLedger() {
  const clock = useWallClock();
  const currentMonthStart = getMonthStart(clock.getToday());
  const [monthStart, setMonthStart] = useState(currentMonthStart);
  const paymentsQuery = usePaymentsQuery(monthStart);
  const totalsQuery = usePaymentTotalsQuery(monthStart);

  return (
    <>
      <View style={styles.monthBar}>
        <AppText role="heading" variant="heading" style={styles.month}>
          {clock.formatPattern(monthStart, 'MMMM YYYY')}
        </AppText>
        <IconButton
          icon={ChevronLeft}
          label={t('common.time.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.time.nextMonth')}
          isDisabled={monthStart >= currentMonthStart}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      {totalsQuery.data ? (
        <PagedList
          key={monthStart}
          query={paymentsQuery}
          onRefresh={totalsQuery.refetch}
          keyExtractor={payment => payment.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <PaymentRow payment={item} isClientShown />
            </View>
          )}
          contentContainerStyle={styles.rows}
          ListHeaderComponentStyle={styles.totals}
          ListHeaderComponent={
            <ListGroup>
              {totalsQuery.data.map(total => (
                <FigureRow key={total.currency} figures={listFigures(total)} />
              ))}
            </ListGroup>
          }
          ListEmptyComponent={
            <EmptyState
              icon={ReceiptText}
              title={t('deposits.ledger.emptyTitle', {
                month: clock.formatPattern(monthStart, 'MMMM'),
              })}
              message={t('deposits.ledger.emptyMessage')}
            />
          }
        />
      ) : (
        <QueryFallback query={totalsQuery} shape="rows" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  monthBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 10,
  },
  month: { flex: 1 },
  totals: { marginBottom: spacing.sm },
  rows: { gap: 0 },
  row: {
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
});
