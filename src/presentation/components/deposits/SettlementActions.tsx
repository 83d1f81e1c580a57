import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../domain/money';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { ListRow } from '../common/ListRow';

const SETTLEMENT_KINDS = ['refund', 'forfeit'] as const;

/** Asks what becomes of the amount held for a declined or cancelled request. */
export function SettlementActions({
  request: { id: requestId, billing },
}: {
  request: Schema<'BookingRequest'>;
}) {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <ListRow
        title={t('deposits.billing.held', {
          amount: formatMoney(billing.paidMinor, billing.currency),
        })}
        subtitle={t('deposits.billing.heldHint')}
      />
      <Columns>
        {SETTLEMENT_KINDS.map(kind => (
          <Button
            key={kind}
            label={t(`deposits.payment.record.${kind}`)}
            variant="secondary"
            isCompact
            needsConnection
            onPress={() =>
              navigation.navigate('RecordPayment', { requestId, kind })
            }
          />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 14 },
});
