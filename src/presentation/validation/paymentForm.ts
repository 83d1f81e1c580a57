import { object } from 'yup';
import {
  formatMoney,
  formatMoneyInput,
  parseMoneyInput,
} from '../../domain/money';
import { listPaymentSuggestions } from '../../domain/paymentSuggestions';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { createMoneySchema, createTextSchema } from './fieldSchemas';

export interface PaymentValues {
  kind: Schema<'PaymentKind'>;
  amount: string;
  note: string;
}

export function getDefaultAmount(
  billing: Schema<'Billing'>,
  kind: Schema<'PaymentKind'>,
): string {
  const [suggestion] = listPaymentSuggestions(billing, kind);
  return formatMoneyInput(suggestion?.amountMinor, billing.currency);
}

export function createPaymentSchema({
  currency,
  paidMinor,
}: Schema<'Billing'>) {
  return object({
    amount: createMoneySchema(currency)
      .required(t('common.validation.amount'))
      .test(
        'positive',
        t('deposits.payment.amountZero'),
        (amount = '') => parseMoneyInput(amount, currency) !== 0,
      )
      .test(
        'maxDeduction',
        t('deposits.payment.amountAbovePaid', {
          amount: formatMoney(paidMinor, currency),
        }),
        (amount = '', { parent }) =>
          parent.kind === 'payment' ||
          (parseMoneyInput(amount, currency) ?? 0) <= paidMinor,
      ),
    note: createTextSchema(200),
  });
}

export function toPaymentInput(
  { kind, amount, note }: PaymentValues,
  currency: string,
): Schema<'PaymentInput'> {
  return {
    kind,
    amountMinor: parseMoneyInput(amount, currency) ?? 0,
    note: note.trim(),
  };
}
