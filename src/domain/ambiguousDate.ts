import moment from 'moment-timezone';
import type { Schema } from './schema';

const NUMERIC_DATE_PATTERN = /\b(\d{1,2})([./-]) ?(\d{1,2})\2 ?\d{2,4}/;

/** Returns text such as "7 August" for "07/08/2027", or undefined when `cell` has no date in `order`. */
export function formatAmbiguousDate(
  cell: string,
  order: Schema<'DateOrder'>,
): string | undefined {
  const match = NUMERIC_DATE_PATTERN.exec(cell);
  if (!match) {
    return undefined;
  }
  const date = moment.utc(
    `${match[1]} ${match[3]}`,
    order === 'dayFirst' ? 'D M' : 'M D',
  );
  return date.isValid() ? date.format('D MMMM') : undefined;
}
