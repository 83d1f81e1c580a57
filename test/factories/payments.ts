import type { Schema } from '../../src/domain/schema';
import { buildBilling } from './booking';

export function buildPayment(
  overrides: Partial<Schema<'Payment'>> = {},
): Schema<'Payment'> {
  return {
    id: 'payment-1',
    requestId: 'request-1',
    clientName: 'Maya Okafor',
    kind: 'payment',
    amountMinor: 10_000,
    currency: 'EUR',
    note: '',
    recordedAt: '2027-06-01T06:00:00Z',
    ...overrides,
  };
}

/** A price of €420 whose deposit of €100 is due. */
export function buildDueBilling(
  overrides: Partial<Schema<'Billing'>> = {},
): Schema<'Billing'> {
  return buildBilling({
    priceMinor: 42_000,
    balanceMinor: 42_000,
    depositMinor: 10_000,
    depositOutstandingMinor: 10_000,
    depositDueAt: '2027-06-03T07:00:00Z',
    depositState: 'due',
    ...overrides,
  });
}

/** A price of €420 whose deposit of €100 is paid. */
export function buildPaidBilling(
  overrides: Partial<Schema<'Billing'>> = {},
): Schema<'Billing'> {
  return buildDueBilling({
    balanceMinor: 32_000,
    paidMinor: 10_000,
    depositOutstandingMinor: 0,
    depositState: 'paid',
    payments: [buildPayment()],
    ...overrides,
  });
}

export function buildDeposit(
  overrides: Partial<Schema<'Deposit'>> = {},
): Schema<'Deposit'> {
  return {
    requestId: 'request-1',
    clientName: 'Maya Okafor',
    depositState: 'due',
    outstandingMinor: 10_000,
    currency: 'EUR',
    depositDueAt: '2027-06-03T07:00:00Z',
    canRemind: true,
    ...overrides,
  };
}

export function buildPaymentTotal(
  overrides: Partial<Schema<'PaymentTotal'>> = {},
): Schema<'PaymentTotal'> {
  return {
    currency: 'EUR',
    receivedMinor: 0,
    refundedMinor: 0,
    forfeitedMinor: 0,
    dueMinor: 0,
    overdueMinor: 0,
    ...overrides,
  };
}
