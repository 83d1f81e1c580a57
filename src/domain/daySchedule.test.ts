import { buildAppointment } from '../../test/factories/booking';
import { buildAvailability, buildBlock } from '../../test/factories/schedule';
import {
  buildDaySchedule,
  type ScheduleEntry,
  suggestStart,
} from './daySchedule';
import { WallClock } from './WallClock';

const clock = new WallClock('Europe/Berlin', 'h24');
const MONDAY = '2027-06-07';

function buildPeriod(startHour: number, endHour: number) {
  return {
    startAt: clock.getInstant(MONDAY, startHour * 60),
    endAt: clock.getInstant(MONDAY, endHour * 60),
  };
}

function buildMonday(entries: ScheduleEntry[]) {
  return buildDaySchedule(clock, MONDAY, buildAvailability(), entries);
}

it('omits a block that ends at the start of the day', () => {
  expect(buildMonday([buildBlock(buildPeriod(-24, 0))]).entries).toEqual([]);
});

it('orders appointments and blocks by start', () => {
  const { entries } = buildMonday([
    buildBlock(buildPeriod(12, 13)),
    buildAppointment(buildPeriod(10, 12)),
  ]);

  expect(entries.map(({ id }) => id)).toEqual(['appointment-1', 'block-1']);
});

it('counts only the minutes before midnight as booked', () => {
  expect(buildMonday([buildAppointment(buildPeriod(23, 26))]).bookedMin).toBe(
    60,
  );
});

it('does not count a no-show as booked', () => {
  expect(buildMonday([buildAppointment({ isNoShow: true })]).bookedMin).toBe(0);
});

it.each([
  ['cover the hours', [buildPeriod(10, 18)], true],
  ['cover the hours together', [buildPeriod(9, 14), buildPeriod(14, 18)], true],
  ['leave a gap', [buildPeriod(9, 13), buildPeriod(14, 18)], false],
])('derives isBlocked from blocks that %s', (_name, periods, expected) => {
  expect(buildMonday(periods.map(buildBlock)).isBlocked).toBe(expected);
});

describe('suggestStart', () => {
  it('skips a gap that is shorter than the duration', () => {
    const day = buildMonday([
      buildAppointment(buildPeriod(10, 12)),
      buildBlock(buildPeriod(13, 14)),
    ]);

    expect(clock.formatTime(suggestStart(clock, day, 120))).toBe('14:00');
  });

  it('leaves the buffer after an appointment', () => {
    const day = {
      ...buildMonday([buildAppointment(buildPeriod(10, 12))]),
      bufferMin: 30,
    };

    expect(clock.formatTime(suggestStart(clock, day, 120))).toBe('12:30');
  });

  it('uses the time of a no-show', () => {
    const day = buildMonday([
      buildAppointment({ ...buildPeriod(10, 12), isNoShow: true }),
    ]);

    expect(clock.formatTime(suggestStart(clock, day, 120))).toBe('10:00');
  });

  it('stays on a day that has no gap', () => {
    expect(suggestStart(clock, buildMonday([buildBlock()]), 120)).toBe(
      '2027-06-07T08:00:00.000Z',
    );
  });
});
