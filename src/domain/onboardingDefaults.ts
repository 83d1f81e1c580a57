import { CURRENCY_NAMES } from './currencyNames';
import type { Schema } from './schema';
import { findTimezoneCountry } from './timezones';

const DEFAULT_CURRENCY = 'USD';

const EURO_COUNTRIES =
  'AD AT AX BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(
    ' ',
  );

export function suggestCurrency(timezone: string): string {
  const country = findTimezoneCountry(timezone);
  if (!country) {
    return DEFAULT_CURRENCY;
  }
  if (EURO_COUNTRIES.includes(country)) {
    return 'EUR';
  }
  // The code of a national currency starts with the code of its country.
  return (
    Object.keys(CURRENCY_NAMES).find(code => code.startsWith(country)) ??
    DEFAULT_CURRENCY
  );
}

export function getDeviceClockFormat(): Schema<'ClockFormat'> {
  const format = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  return format.resolvedOptions().hour12 ? 'h12' : 'h24';
}
