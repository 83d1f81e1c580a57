import { WallClock } from './WallClock';

it.each([
  ['America/Los_Angeles', '2027-06-07', 0, '2027-06-07T07:00:00.000Z'],
  ['America/Los_Angeles', '2027-06-07', 1440, '2027-06-08T07:00:00.000Z'],
  ['Europe/Berlin', '2027-03-28', 600, '2027-03-28T08:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31', 600, '2027-10-31T09:00:00.000Z'],
])(
  'converts %s %s minute %d to %s',
  (timezone, date, minuteOfDay, expected) => {
    expect(new WallClock(timezone, 'h24').getInstant(date, minuteOfDay)).toBe(
      expected,
    );
  },
);

it("reads the date in the artist's time zone", () => {
  const clock = new WallClock('America/Los_Angeles', 'h24');

  expect(clock.getDate('2027-06-08T03:00:00Z')).toBe('2027-06-07');
});

it('formats times on a 12-hour clock', () => {
  const clock = new WallClock('Europe/Berlin', 'h12');

  expect(clock.formatTime('2027-06-07T12:30:00Z')).toBe('2:30 PM');
});
