import { buildAppointment } from '../../test/factories/booking';
import { getDayOccupancy, groupSlotsByDay } from './slotDays';
import { addMinutes, WallClock } from './WallClock';

const clock = new WallClock('Europe/Berlin', 'h24');

function groupStarts(...starts: string[]) {
  const slots = starts.map(startAt => ({
    startAt,
    endAt: addMinutes(startAt, 60),
    isInOpenOffer: false,
  }));
  return groupSlotsByDay(slots, clock);
}

function getMondayInstant(hour: number): string {
  return clock.getInstant('2027-06-07', hour * 60);
}

it('groups slots by local date on a 25-hour day', () => {
  const actual = groupStarts(
    '2027-10-30T22:00:00Z',
    '2027-10-31T22:00:00Z',
    '2027-10-31T23:00:00Z',
  );

  expect(actual.map(day => [day.date, day.slots.length])).toEqual([
    ['2027-10-31', 2],
    ['2027-11-01', 1],
  ]);
});

it.each([
  [[], { kind: 'free' }],
  [[-1, 24], { kind: 'free' }],
  [
    [10, 12],
    { kind: 'bookedUntil', instant: Date.parse('2027-06-07T11:00:00Z') },
  ],
  [
    [14, 16],
    { kind: 'bookedFrom', instant: Date.parse('2027-06-07T12:00:00Z') },
  ],
  [[10, 16], { kind: 'booked', count: 2 }],
])(
  'describes a day with a slot at 13:00 and appointments at hours %j',
  (hours, expected) => {
    const appointments = hours.map(hour =>
      buildAppointment({
        startAt: getMondayInstant(hour),
        endAt: getMondayInstant(hour + 1),
      }),
    );

    const actual = groupStarts(getMondayInstant(13)).map(day =>
      getDayOccupancy(day, appointments),
    );

    expect(actual).toEqual([expected]);
  },
);
