import type { Period } from '../../../domain/daySchedule';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useOverlappingAppointmentsQuery } from '../../queries/appointments';
import { Notice } from '../common/Notice';

const MAX_LISTED_COUNT = 3;

/** Names the appointments that a block over `period` leaves in place. */
export function BlockOverlapNotice({ period }: { period: Period }) {
  const clock = useWallClock();
  const { data: appointments = [] } = useOverlappingAppointmentsQuery({
    from: period.startAt,
    to: period.endAt,
  });
  if (appointments.length === 0) {
    return null;
  }

  const lines = appointments
    .slice(0, MAX_LISTED_COUNT)
    .map(
      ({ clientName, startAt }) =>
        `${clientName} · ${clock.formatDateTime(startAt)}`,
    );
  if (appointments.length > MAX_LISTED_COUNT) {
    lines.push(
      t('calendar.block.overlapMore', {
        count: appointments.length - MAX_LISTED_COUNT,
      }),
    );
  }
  return (
    <Notice
      isWarning
      title={t('calendar.block.overlapTitle', { count: appointments.length })}
      message={[...lines, t('calendar.block.overlapMessage')].join('\n')}
    />
  );
}
