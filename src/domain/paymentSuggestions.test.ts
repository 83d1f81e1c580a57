import {
  buildDueBilling,
  buildPaidBilling,
} from '../../test/factories/payments';
import { listPaymentSuggestions } from './paymentSuggestions';

it('suggests the outstanding deposit before the balance', () => {
  expect(listPaymentSuggestions(buildDueBilling(), 'payment')).toEqual([
    { source: 'deposit', amountMinor: 10_000 },
    { source: 'balance', amountMinor: 42_000 },
  ]);
});

it('omits a balance that equals the deposit', () => {
  expect(
    listPaymentSuggestions(
      buildDueBilling({ balanceMinor: 10_000 }),
      'payment',
    ),
  ).toEqual([{ source: 'deposit', amountMinor: 10_000 }]);
});

it('suggests no payment after an overpayment', () => {
  expect(
    listPaymentSuggestions(buildPaidBilling({ balanceMinor: -500 }), 'payment'),
  ).toEqual([]);
});

it.each(['refund', 'forfeit'] as const)(
  'suggests the amount held for a %s',
  kind => {
    expect(listPaymentSuggestions(buildPaidBilling(), kind)).toEqual([
      { source: 'paid', amountMinor: 10_000 },
    ]);
  },
);
