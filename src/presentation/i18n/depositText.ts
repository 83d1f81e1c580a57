import type { Schema } from '../../domain/schema';
import type { WallClock } from '../../domain/WallClock';
import { t } from '.';

const HOURS_PER_DAY = 24;
const MAX_TERM_IN_HOURS = 48;

/** Returns text such as "48 hours" or "7 days". */
export function formatDepositTerm(hourCount: number): string {
  return hourCount > MAX_TERM_IN_HOURS && hourCount % HOURS_PER_DAY === 0
    ? t('deposits.term.days', { count: hourCount / HOURS_PER_DAY })
    : t('deposits.term.hours', { count: hourCount });
}

/** Returns text such as "Due Thu 3 Jun, 09:00". */
export function formatDueDate(
  clock: WallClock,
  dueAt: string,
  state: Schema<'DepositState'>,
): string {
  return t(`deposits.dueDate.${state === 'overdue' ? 'past' : 'future'}`, {
    date: clock.formatDateTime(dueAt),
  });
}
