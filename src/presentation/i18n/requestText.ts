import { formatMoney } from '../../domain/money';
import type { Schema } from '../../domain/schema';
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

/** Returns text such as "4 of 5 requests updated". */
export function formatTriageOutcome(results: Schema<'TriageResult'>[]): string {
  const count = results.filter(result => result.isApplied).length;
  return count === results.length
    ? t('triage.results.allApplied', { count })
    : t('triage.results.someApplied', { count, total: results.length });
}
