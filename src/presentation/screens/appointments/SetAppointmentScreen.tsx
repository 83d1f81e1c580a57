import { useState } from 'react';
import { suggestAppointmentKind } from '../../../domain/appointmentKind';
import { generateId } from '../../../domain/id';
import type { Schema } from '../../../domain/schema';
import {
  addDays,
  type LocalDate,
  type WallClock,
} from '../../../domain/WallClock';
import { AppointmentKindField } from '../../components/appointments/AppointmentKindField';
import {
  AppointmentTimeFields,
  type AppointmentTimeValues,
} from '../../components/appointments/AppointmentTimeFields';
import { NotifyClientField } from '../../components/appointments/NotifyClientField';
import { UnreachableClientNotice } from '../../components/appointments/UnreachableClientNotice';
import { SuggestedStartLoader } from '../../components/appointments/SuggestedStartLoader';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { PricingFields } from '../../components/deposits/PricingFields';
import { t } from '../../i18n';
import { formatTimezone } from '../../i18n/timeText';
import type { RouteProps } from '../../navigation/routes';
import { useWallClock } from '../../providers/profile';
import { useCreateAppointmentMutation } from '../../queries/appointments';
import {
  useChangeRequestStatusMutation,
  useRequestQuery,
} from '../../queries/request';
import {
  createPricingSchema,
  getPricingValues,
  type PricingValues,
  toPricing,
} from '../../validation/pricingForm';

interface AppointmentValues extends AppointmentTimeValues, PricingValues {
  kind: Schema<'AppointmentKind'>;
  notifyClient: boolean;
}

/** Returns the date after the last scheduled appointment, and at least tomorrow. */
function getDefaultDate(
  clock: WallClock,
  { appointments }: Schema<'BookingRequest'>,
): LocalDate {
  const scheduledStarts = appointments
    .filter(({ status }) => status === 'scheduled')
    .map(({ startAt }) => Date.parse(startAt));
  return addDays(clock.getDate(Math.max(Date.now(), ...scheduledStarts)), 1);
}

interface EditorProps {
  request: Schema<'BookingRequest'>;
  suggestedStartAt: string;
  initialKind?: Schema<'AppointmentKind'>;
}

function AppointmentEditor({
  request,
  suggestedStartAt,
  initialKind,
}: EditorProps) {
  const { allowedActions, billing, openOffer, suggestedDurationMin } = request;
  const clock = useWallClock();
  const [id] = useState(generateId);
  // Fixed at mount: if the client picks a slot meanwhile, saving must not add a second appointment.
  const [mode] = useState<'confirmation' | 'addition'>(
    allowedActions.includes('confirm') ? 'confirmation' : 'addition',
  );
  const changeStatus = useChangeRequestStatusMutation(request.id);
  const createAppointment = useCreateAppointmentMutation(request.id);
  const isReachable = allowedActions.includes('sendMessage');
  const offer = mode === 'confirmation' ? openOffer : undefined;

  async function saveAppointment(values: AppointmentValues) {
    const { startAt, durationMin, kind, notifyClient } = values;
    const input = { id, startAt, durationMin, kind, notifyClient };
    if (mode === 'confirmation') {
      await changeStatus.mutateAsync({
        ...input,
        to: 'confirmed',
        pricing: toPricing(values, billing.currency),
      });
    } else {
      await createAppointment.mutateAsync(input);
    }
    return t('appointments.booked', { time: clock.formatDateTime(startAt) });
  }

  return (
    <EditorScreen<AppointmentValues>
      title={t(`appointments.${mode}.title`)}
      subtitle={`${request.clientName} · ${formatTimezone(clock.timezone)}`}
      submitLabel={t(`appointments.${mode}.submit`)}
      initialValues={{
        startAt: offer?.starts[0] ?? suggestedStartAt,
        durationMin: suggestedDurationMin,
        kind: initialKind ?? offer?.kind ?? suggestAppointmentKind(request),
        notifyClient: isReachable,
        ...getPricingValues(billing),
      }}
      validationSchema={createPricingSchema(billing.currency)}
      onSave={saveAppointment}
    >
      {() => (
        <>
          <AppointmentKindField />
          <AppointmentTimeFields />
          {mode === 'confirmation' && (
            <PricingFields currency={billing.currency} />
          )}
          {isReachable ? (
            <NotifyClientField
              enabledText={t('appointments.notification.confirmationOn')}
            />
          ) : (
            <UnreachableClientNotice />
          )}
        </>
      )}
    </EditorScreen>
  );
}

export function SetAppointmentScreen({ route }: RouteProps<'SetAppointment'>) {
  const clock = useWallClock();
  const title = t('appointments.addition.direct');
  return (
    <QueryScreen
      query={useRequestQuery(route.params.requestId)}
      title={title}
      shape="fields"
    >
      {request => (
        <SuggestedStartLoader
          title={title}
          date={getDefaultDate(clock, request)}
          durationMin={request.suggestedDurationMin}
        >
          {startAt => (
            <AppointmentEditor
              request={request}
              suggestedStartAt={startAt}
              initialKind={route.params.kind}
            />
          )}
        </SuggestedStartLoader>
      )}
    </QueryScreen>
  );
}
