import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Badge } from '../common/Badge';

/** Renders nothing for a scheduled appointment. */
export function AppointmentStatusBadge({
  appointment: { status, isNoShow },
}: {
  appointment: Schema<'Appointment'>;
}) {
  if (isNoShow) {
    return <Badge label={t('appointments.status.noShow')} tone="danger" />;
  }
  return status === 'scheduled' ? null : (
    <Badge label={t(`appointments.status.${status}`)} />
  );
}
