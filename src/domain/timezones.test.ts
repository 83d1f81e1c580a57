import {
  formatTimezoneOffset,
  listOtherCities,
  listTimezones,
} from './timezones';

it.each([
  ['Europe/Berlin', 'GMT+2'],
  ['Asia/Kolkata', 'GMT+5:30'],
  ['Pacific/Honolulu', 'GMT-10'],
  ['UTC', 'GMT+0'],
])('formats the June offset of %s as %s', (timezone, expected) => {
  expect(formatTimezoneOffset(timezone)).toBe(expected);
});

it('lists a zone once, under its current name', () => {
  const actual = listTimezones().filter(name => /Kolkata|Calcutta/.test(name));

  expect(actual).toEqual(['Asia/Kolkata']);
});

it('omits the named city of a zone from its other cities', () => {
  expect(listOtherCities('America/Sao_Paulo')).not.toContain('São Paulo');
});
