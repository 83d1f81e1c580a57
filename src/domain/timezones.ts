import moment from 'moment-timezone';

/** Zones whose alphabetically first country is not their own, and former names that phones still report. */
const COUNTRY_OVERRIDES: Record<string, string> = {
  'Africa/Abidjan': 'CI',
  'Africa/Johannesburg': 'ZA',
  'Africa/Lagos': 'NG',
  'Africa/Maputo': 'MZ',
  'Africa/Nairobi': 'KE',
  'America/Buenos_Aires': 'AR',
  'America/Panama': 'PA',
  'America/Phoenix': 'US',
  'America/Puerto_Rico': 'PR',
  'America/Toronto': 'CA',
  'Asia/Bangkok': 'TH',
  'Asia/Calcutta': 'IN',
  'Asia/Kuching': 'MY',
  'Asia/Qatar': 'QA',
  'Asia/Riyadh': 'SA',
  'Asia/Saigon': 'VN',
  'Asia/Singapore': 'SG',
  'Asia/Tokyo': 'JP',
  'Asia/Yangon': 'MM',
  'Europe/Belgrade': 'RS',
  'Europe/Kiev': 'UA',
  'Pacific/Auckland': 'NZ',
};

export function getDeviceTimezone(): string {
  return moment.tz.guess(true);
}

/** Returns the zones that are named after a location, without their aliases. */
export function listTimezones(): string[] {
  const timezones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(timezones)];
}

/** Returns the ISO 3166 code of the country in which `timezone` lies. */
export function findTimezoneCountry(timezone: string): string | undefined {
  return (
    COUNTRY_OVERRIDES[timezone] ??
    moment.tz
      .countries()
      .find(country => moment.tz.zonesForCountry(country).includes(timezone))
  );
}

/** Returns the current offset as text such as "GMT+2" or "GMT+5:30". */
export function formatTimezoneOffset(timezone: string): string {
  const offset = moment.tz(timezone).format('Z');
  return `GMT${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}
