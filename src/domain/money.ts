const formatsByKey = new Map<string, Intl.NumberFormat>();

/** Returns a cached format, because constructing one is slow on Hermes. */
function getCurrencyFormat(
  currency: string,
  fractionDigits?: number,
): Intl.NumberFormat {
  const key = `${currency}:${fractionDigits}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatsByKey.set(key, format);
  return format;
}

function getFractionDigits(currency: string): number {
  return (
    getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2
  );
}

/** Returns text such as "€420" or "$99.50". */
export function formatMoney(amountMinor: number, currency: string): string {
  const amount = amountMinor / 10 ** getFractionDigits(currency);
  return getCurrencyFormat(
    currency,
    Number.isInteger(amount) ? 0 : undefined,
  ).format(amount);
}

/** Returns the text of an input that holds `amountMinor`, such as "99.50". */
export function formatMoneyInput(
  amountMinor: number | undefined,
  currency: string,
): string {
  if (amountMinor === undefined) {
    return '';
  }
  const fractionDigits = getFractionDigits(currency);
  const amount = amountMinor / 10 ** fractionDigits;
  return amount.toFixed(Number.isInteger(amount) ? 0 : fractionDigits);
}

/**
 * Returns the minor units of a typed amount, or undefined when `text` is not an amount.
 * A point or comma is the decimal mark only if the digits after it fit the currency.
 */
export function parseMoneyInput(
  text: string,
  currency: string,
): number | undefined {
  const fractionDigits = getFractionDigits(currency);
  const compactText = text.replace(/[\s€$£¥]/g, '');
  const decimalMatch = /^(.*)[.,](\d*)$/.exec(compactText);
  const [whole = '', fraction = ''] =
    decimalMatch && (decimalMatch[2] ?? '').length <= fractionDigits
      ? decimalMatch.slice(1)
      : [compactText];
  if (!/^(\d+|[1-9]\d{0,2}([.,']\d{3})+)$/.test(whole)) {
    return undefined;
  }
  return Number(
    whole.replace(/\D/g, '') + fraction.padEnd(fractionDigits, '0'),
  );
}
