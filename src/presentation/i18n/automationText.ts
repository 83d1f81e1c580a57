import type { Schema } from '../../domain/schema';
import type { WallClock } from '../../domain/WallClock';
import { t } from '.';

const SEND_MINUTE_OF_DAY = 600;

/** Returns text such as "7 days before, at 10:00". */
export function formatAutomationSchedule(
  clock: WallClock,
  kind: Schema<'AutomationKind'>,
): string {
  return t(`automations.schedule.${kind}`, {
    time: clock.formatMinuteOfDay(SEND_MINUTE_OF_DAY),
  });
}
