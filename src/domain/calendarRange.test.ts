import { getMonthRange, getMonthStart } from './calendarRange';
import { WallClock } from './WallClock';

it('bounds a month by local midnights across a clock change', () => {
  const clock = new WallClock('Europe/Berlin', 'h24');

  expect(getMonthRange(clock, '2027-03-15')).toEqual({
    from: '2027-02-28T23:00:00.000Z',
    to: '2027-03-31T22:00:00.000Z',
  });
});

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-31', -1, '2026-12-01'],
])('shifts %s by %i months to %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});
