import { object, string, type StringSchema } from 'yup';
import { formatMoneyInput, parseMoneyInput } from '../../domain/money';
import type { Schema } from '../../domain/schema';
import { parseSizeInput } from '../../domain/size';
import { t } from '../i18n';
import type { FilterCriteria } from '../store/requestFilterStore';
import { createMoneySchema, createTextSchema } from './fieldSchemas';

export interface FilterValues {
  sort: Schema<'RequestSort'>;
  isShortlisted: boolean;
  placement: string;
  minSize: string;
  maxSize: string;
  minBudget: string;
  maxBudget: string;
}

/** Refuses a value below that of the sibling field `minName`. */
function requireAscendingRange(
  schema: StringSchema,
  minName: keyof FilterValues,
  parseInput: (text: string) => number | undefined,
) {
  return schema.test(
    'range',
    t('triage.filter.invertedRange'),
    (text = '', { parent }) =>
      (parseInput(text) ?? Infinity) >=
      (parseInput(parent[minName] ?? '') ?? 0),
  );
}

export function createFilterSchema(currency: string) {
  const sizeSchema = string()
    .trim()
    .test(
      'size',
      t('triage.filter.invalidSize'),
      text => !text || parseSizeInput(text) !== undefined,
    );
  const budgetSchema = createMoneySchema(currency);
  return object({
    placement: createTextSchema(200),
    minSize: sizeSchema,
    maxSize: requireAscendingRange(sizeSchema, 'minSize', parseSizeInput),
    minBudget: budgetSchema,
    maxBudget: requireAscendingRange(budgetSchema, 'minBudget', text =>
      parseMoneyInput(text, currency),
    ),
  });
}

export function getFilterValues(
  criteria: FilterCriteria,
  currency: string,
): FilterValues {
  return {
    sort: criteria.sort ?? 'newest',
    isShortlisted: criteria.isShortlisted ?? false,
    placement: criteria.placement ?? '',
    minSize: String(criteria.minSizeCm ?? ''),
    maxSize: String(criteria.maxSizeCm ?? ''),
    minBudget: formatMoneyInput(criteria.minBudgetMinor, currency),
    maxBudget: formatMoneyInput(criteria.maxBudgetMinor, currency),
  };
}

/** A field at its default becomes undefined, so that an unfiltered tab keeps its cache key. */
export function toFilterCriteria(
  values: FilterValues,
  currency: string,
): FilterCriteria {
  return {
    sort: values.sort === 'newest' ? undefined : values.sort,
    isShortlisted: values.isShortlisted || undefined,
    placement: values.placement.trim() || undefined,
    minSizeCm: parseSizeInput(values.minSize),
    maxSizeCm: parseSizeInput(values.maxSize),
    minBudgetMinor: parseMoneyInput(values.minBudget, currency),
    maxBudgetMinor: parseMoneyInput(values.maxBudget, currency),
  };
}
