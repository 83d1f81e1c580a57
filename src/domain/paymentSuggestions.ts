import type { Schema } from './schema';

interface PaymentSuggestion {
  source: 'deposit' | 'balance' | 'paid';
  amountMinor: number;
}

/** Returns the distinct positive amounts that an entry of `kind` usually has, the likeliest first. */
export function listPaymentSuggestions(
  { depositOutstandingMinor, balanceMinor = 0, paidMinor }: Schema<'Billing'>,
  kind: Schema<'PaymentKind'>,
): PaymentSuggestion[] {
  const suggestions: PaymentSuggestion[] = [];
  if (kind === 'payment') {
    suggestions.push({
      source: 'deposit',
      amountMinor: depositOutstandingMinor,
    });
    if (balanceMinor > depositOutstandingMinor) {
      suggestions.push({ source: 'balance', amountMinor: balanceMinor });
    }
  } else {
    suggestions.push({ source: 'paid', amountMinor: paidMinor });
  }
  return suggestions.filter(({ amountMinor }) => amountMinor > 0);
}
