import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import {
  formatMoney,
  formatMoneyInput,
  parseMoneyInput,
} from '../../../domain/money';
import { listPaymentSuggestions } from '../../../domain/paymentSuggestions';
import { getFirstName } from '../../../domain/personName';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  getDefaultAmount,
  type PaymentValues,
} from '../../validation/paymentForm';
import { Chip } from '../common/Chip';
import { ChipPicker } from '../common/ChipPicker';
import { ChipRow } from '../common/ChipRow';
import { MoneyField } from '../common/MoneyField';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';

const KIND_OPTIONS = (['payment', 'refund', 'forfeit'] as const).map(kind => ({
  value: kind,
  label: t(`deposits.payment.kind.${kind}`),
}));

type Props = Pick<Schema<'BookingRequest'>, 'billing' | 'clientName'>;

/** Edits the `PaymentValues` of the surrounding form. */
export function PaymentFields({ billing, clientName }: Props) {
  const { values, setValues, setFieldValue } =
    useFormikContext<PaymentValues>();
  const noteRef = useRef<TextInput>(null);
  const { currency } = billing;

  function changeKind(kind: Schema<'PaymentKind'>): void {
    const isAmountEdited =
      values.amount !== getDefaultAmount(billing, values.kind);
    setValues({
      ...values,
      kind,
      amount: isAmountEdited ? values.amount : getDefaultAmount(billing, kind),
    });
  }

  return (
    <>
      {billing.paidMinor > 0 && (
        <ChipPicker
          label={t('deposits.payment.kindLabel')}
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={changeKind}
        />
      )}
      <View style={styles.amount}>
        <MoneyField
          name="amount"
          label={t('deposits.payment.amount')}
          currency={currency}
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => noteRef.current?.focus()}
        />
        <ChipRow>
          {listPaymentSuggestions(billing, values.kind).map(
            ({ source, amountMinor }) => (
              <Chip
                key={source}
                role="radio"
                label={t(`deposits.payment.suggestion.${source}`, {
                  amount: formatMoney(amountMinor, currency),
                })}
                isSelected={
                  parseMoneyInput(values.amount, currency) === amountMinor
                }
                onPress={() =>
                  setFieldValue(
                    'amount',
                    formatMoneyInput(amountMinor, currency),
                  )
                }
              />
            ),
          )}
        </ChipRow>
      </View>
      <TextField
        ref={noteRef}
        name="note"
        label={t('deposits.payment.note')}
        placeholder={t(`deposits.payment.notePlaceholder.${values.kind}`)}
        isOptional
        returnKeyType="done"
      />
      <Notice
        message={t(`deposits.payment.explanation.${values.kind}`, {
          name: getFirstName(clientName),
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { gap: spacing.xs },
});
