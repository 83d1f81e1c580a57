import { getCountryCode } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import type { Schema } from './schema';

const DEFAULT_CURRENCY = 'USD';
const CURRENCIES_BY_COUNTRY: Record<string, string> = countryToCurrency;

export function suggestCurrency(timezone: string): string {
  return (
    CURRENCIES_BY_COUNTRY[getCountryCode(timezone) ?? ''] ?? DEFAULT_CURRENCY
  );
}

export function getDeviceClockFormat(): Schema<'ClockFormat'> {
  const format = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  return format.resolvedOptions().hour12 ? 'h12' : 'h24';
}
