import { isConsentWarning } from '../../../domain/consentState';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { AppointmentStatusBadge } from '../appointments/AppointmentStatusBadge';
import { Badge } from '../common/Badge';
import { DepositBadge } from '../deposits/DepositBadge';

/** What is outstanding before an appointment, or "Ready" once a required deposit or consent is in. */
export function ReadinessBadges({
  appointment,
}: {
  appointment: Schema<'Appointment'>;
}) {
  const { status, depositState, consentState } = appointment;
  if (status !== 'scheduled') {
    return <AppointmentStatusBadge appointment={appointment} />;
  }
  const isDepositOutstanding =
    depositState === 'due' || depositState === 'overdue';
  const isReady =
    (consentState === 'signed' && !isDepositOutstanding) ||
    (consentState === 'notRequired' && depositState === 'paid');

  return (
    <>
      {isDepositOutstanding && <DepositBadge state={depositState} />}
      {consentState === 'unsigned' && (
        <Badge label={t('calendar.readiness.unsigned')} />
      )}
      {isConsentWarning(consentState) && (
        <Badge
          label={t(`appointments.consent.${consentState}`)}
          tone="danger"
        />
      )}
      {isReady && (
        <Badge label={t('calendar.readiness.ready')} tone="success" />
      )}
    </>
  );
}
