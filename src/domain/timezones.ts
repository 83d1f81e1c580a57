import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';
import moment from 'moment-timezone';
import { foldText } from './textFolding';
import { getTimezoneCity } from './WallClock';

export function getDeviceTimezone(): string {
  return moment.tz.guess(true);
}

/** Returns one zone for each group of zones that share a country and a time. */
export function listTimezones(): string[] {
  return rawTimeZones.map(({ name }) => name);
}

/** Also accepts the former names that phones still report. */
export function findTimezoneGroup(timezone: string): RawTimeZone | undefined {
  return rawTimeZones.find(({ group }) => group.includes(timezone));
}

/** Returns the largest cities that use `timezone`, without the one in its name. */
export function listOtherCities(timezone: string): string[] {
  const namedCity = foldText(getTimezoneCity(timezone));
  const cities = findTimezoneGroup(timezone)?.mainCities ?? [];
  return cities.filter(city => !foldText(city).startsWith(namedCity));
}

/** Returns the current offset as text such as "GMT+2" or "GMT+5:30". */
export function formatTimezoneOffset(timezone: string): string {
  const offset = moment.tz(timezone).format('Z');
  return `GMT${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}
