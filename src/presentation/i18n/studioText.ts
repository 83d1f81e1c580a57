import moment from 'moment-timezone';
import type { Schema } from '../../domain/schema';
import type { WallClock } from '../../domain/WallClock';
import { t } from '.';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns text such as "Mon to Sat" or "Tue, Thu". Weekday 0 is Sunday. */
export function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === 0) {
    return t('studio.work.noWeekdays');
  }
  if (weekdays.length === 7) {
    return t('studio.work.allWeekdays');
  }
  const rangeStarts = weekdays.filter(
    weekday => !weekdays.includes((weekday + 6) % 7),
  );
  const [firstWeekday = 0] = rangeStarts;
  if (rangeStarts.length === 1 && weekdays.length > 2) {
    return t('studio.work.weekdayRange', {
      first: moment.weekdaysShort(firstWeekday),
      last: moment.weekdaysShort((firstWeekday + weekdays.length - 1) % 7),
    });
  }
  return WEEKDAYS_FROM_MONDAY.filter(weekday => weekdays.includes(weekday))
    .map(weekday => moment.weekdaysShort(weekday))
    .join(', ');
}

/** Returns the next scheduled change of `intake`, or its state when there is none. */
export function formatIntakeState(
  clock: WallClock,
  { isIntakeOpen, intakeOpensAt, intakeClosesAt }: Schema<'Intake'>,
): string {
  if (isIntakeOpen) {
    return intakeClosesAt
      ? t('studio.intake.state.closesOn', {
          date: clock.formatDate(intakeClosesAt),
        })
      : t('studio.intake.state.open');
  }
  return intakeOpensAt && Date.parse(intakeOpensAt) > Date.now()
    ? t('studio.intake.state.opensOn', {
        date: clock.formatDate(intakeOpensAt),
      })
    : t('studio.intake.state.closed');
}
