import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { generateId } from '../../../domain/id';
import { formatMoney } from '../../../domain/money';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import {
  useRecordPaymentMutation,
  useSendDepositReminderMutation,
} from '../../queries/billing';
import { showError, showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { Button } from '../common/Button';

type Props = Pick<
  Schema<'Deposit'>,
  | 'requestId'
  | 'clientName'
  | 'outstandingMinor'
  | 'currency'
  | 'canRemind'
  | 'depositState'
>;

/** The actions on a due or overdue deposit. Key it by `outstandingMinor`: one mount records one payment. */
export function DepositActions({
  requestId,
  clientName,
  outstandingMinor,
  currency,
  canRemind,
  depositState,
}: Props) {
  const navigation = useNavigation();
  const [paymentId] = useState(generateId);
  const [reminderId, setReminderId] = useState(generateId);
  const recordPayment = useRecordPaymentMutation(requestId);
  const sendReminder = useSendDepositReminderMutation(requestId);
  const textValues = {
    name: getFirstName(clientName),
    amount: formatMoney(outstandingMinor, currency),
  };

  const markReceived = () =>
    recordPayment
      .mutateAsync({
        id: paymentId,
        kind: 'payment',
        amountMinor: outstandingMinor,
        note: t('deposits.pricing.deposit'),
      })
      .then(
        () => showToast(t('deposits.actions.received', textValues)),
        showError,
      );

  const remindClient = () =>
    sendReminder.mutateAsync({ id: reminderId }).then(() => {
      setReminderId(generateId());
      showToast(t('deposits.actions.reminded', textValues));
    }, showError);

  return (
    <View style={styles.actions}>
      <Button
        label={t('deposits.actions.markReceived')}
        variant="secondary"
        isCompact
        isBusy={recordPayment.isPending}
        needsConnection
        onPress={markReceived}
        style={styles.action}
      />
      <Button
        label={t('deposits.actions.remind')}
        variant="secondary"
        isCompact
        isBusy={sendReminder.isPending}
        isDisabled={!canRemind}
        needsConnection
        onPress={remindClient}
        style={styles.action}
      />

      {depositState === 'overdue' && (
        <Button
          label={t('deposits.actions.cancel')}
          accessibilityLabel={t('deposits.actions.cancelLabel', textValues)}
          variant="danger"
          isCompact
          needsConnection
          onPress={() =>
            navigation.navigate('CloseRequest', { requestId, to: 'cancelled' })
          }
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
