import { buildIntake } from '../../../test/factories/intake';
import { WallClock } from '../../domain/WallClock';
import { formatIntakeState, formatWeekdays } from './studioText';

it.each([
  [[1, 2, 3, 4, 5, 6], 'Mon to Sat'],
  [[0, 1, 5, 6], 'Fri to Mon'],
  [[0, 6], 'Sat, Sun'],
  [[2, 3, 5], 'Tue, Wed, Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[], 'No hours'],
])('formats the weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

it.each([
  [{ isIntakeOpen: true }, 'Open'],
  [{ intakeClosesAt: '2027-06-07T22:30:00Z' }, 'Closing Tue 8 Jun'],
  [
    { isIntakeOpen: false, intakeOpensAt: '2027-07-01T16:00:00Z' },
    'Opening Thu 1 Jul',
  ],
  [{ isIntakeOpen: false, intakeOpensAt: '2027-05-01T16:00:00Z' }, 'Closed'],
])('formats the intake %j as %s', (intake, expected) => {
  const clock = new WallClock('Europe/Berlin', 'h24');

  expect(formatIntakeState(clock, buildIntake(intake))).toBe(expected);
});
