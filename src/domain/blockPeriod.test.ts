import {
  createAllDayValues,
  toBlockPeriod,
  toBlockPeriodValues,
} from './blockPeriod';
import { WallClock } from './WallClock';

describe.each([
  ['America/Los_Angeles', '2027-06-07', '06-07T07', '06-08T07'],
  ['Europe/Berlin', '2027-10-31', '10-30T22', '10-31T23'],
  ['America/Santiago', '2027-09-05', '09-05T04', '09-06T03'],
])('in %s on %s', (timezone, date, startHour, endHour) => {
  const clock = new WallClock(timezone, 'h24');
  const values = createAllDayValues(clock, date, date);
  const period = {
    startAt: `2027-${startHour}:00:00.000Z`,
    endAt: `2027-${endHour}:00:00.000Z`,
  };

  it('converts an all-day block to the bounds of the local day', () => {
    expect(toBlockPeriod(clock, values)).toEqual(period);
  });

  it('recognises those bounds as an all-day block', () => {
    expect(toBlockPeriodValues(clock, period)).toEqual(values);
  });
});

it('keeps the times of a block that only ends at midnight', () => {
  const period = {
    startAt: '2027-06-07T16:00:00Z',
    endAt: '2027-06-07T22:00:00Z',
  };

  const actual = toBlockPeriodValues(
    new WallClock('Europe/Berlin', 'h24'),
    period,
  );

  expect(actual).toEqual({ isAllDay: false, ...period });
});
