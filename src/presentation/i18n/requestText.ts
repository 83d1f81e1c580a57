import { formatMoney } from '../../domain/money';
import { t } from '.';

/** Returns text such as "14 cm", or an empty string without `sizeCm`. */
export function formatSize(sizeCm: number | undefined): string {
  return sizeCm === undefined ? '' : t('requests.size', { size: sizeCm });
}

/** Returns text such as "€400", or an empty string without `budgetMinor`. */
export function formatBudget(
  budgetMinor: number | undefined,
  currency: string,
): string {
  return budgetMinor === undefined ? '' : formatMoney(budgetMinor, currency);
}
