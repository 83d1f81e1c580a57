import { object } from 'yup';
import { formatMoneyInput, parseMoneyInput } from '../../domain/money';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { createMoneySchema } from './fieldSchemas';

/** The top-level form values that `PricingFields` edits. */
export interface PricingValues {
  price: string;
  deposit: string;
  /** An RFC 3339 instant, or empty for the default deposit term. */
  depositDueAt: string;
}

export function getPricingValues(billing?: Schema<'Billing'>): PricingValues {
  if (!billing) {
    return { price: '', deposit: '', depositDueAt: '' };
  }
  return {
    price: formatMoneyInput(billing.priceMinor, billing.currency),
    deposit: formatMoneyInput(billing.depositMinor, billing.currency),
    depositDueAt: billing.depositDueAt ?? '',
  };
}

/** Returns an object schema. A larger form extends it with `shape`. */
export function createPricingSchema(currency: string) {
  return object({
    price: createMoneySchema(currency),
    deposit: createMoneySchema(currency).test(
      'maxDeposit',
      t('deposits.pricing.depositAbovePrice'),
      (deposit, { parent }) =>
        (parseMoneyInput(deposit ?? '', currency) ?? 0) <=
        (parseMoneyInput(parent.price ?? '', currency) ?? Infinity),
    ),
  });
}

/** Omits a past due date, so that the server restarts the term when the deposit is raised. */
export function toPricing(
  { price, deposit, depositDueAt }: PricingValues,
  currency: string,
): Schema<'Pricing'> {
  return {
    priceMinor: parseMoneyInput(price, currency),
    depositMinor: parseMoneyInput(deposit, currency),
    depositDueAt:
      Date.parse(depositDueAt) > Date.now() ? depositDueAt : undefined,
  };
}
