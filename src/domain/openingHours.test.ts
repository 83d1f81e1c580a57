import { buildAvailability } from '../../test/factories/schedule';
import { findOpeningHours, moveOpeningTime } from './openingHours';

it.each([
  ['an override', '2027-06-07', { startMin: 720, endMin: 840 }],
  ['a weekly rule', '2027-06-14', { startMin: 600, endMin: 1080 }],
  ['a day off', '2027-06-13', undefined],
])('finds the hours of %s', (_name, date, expected) => {
  const availability = buildAvailability({
    dateOverrides: [{ date: '2027-06-07', startMin: 720, endMin: 840 }],
  });

  expect(findOpeningHours(availability, date)).toEqual(expected);
});

it.each([
  [660, 720],
  [720, 840],
  [1380, 1440],
])('moves the start of 600-720 to %i and ends at %i', (startMin, endMin) => {
  expect(moveOpeningTime({ startMin: 600, endMin: 720 }, startMin)).toEqual({
    startMin,
    endMin,
  });
});
