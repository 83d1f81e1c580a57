import { object } from 'yup';
import { AppointmentSummary } from '../../components/appointments/AppointmentSummary';
import { UnreachableClientNotice } from '../../components/appointments/UnreachableClientNotice';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import {
  ClientMessageFields,
  clientMessageSchema,
  toClientMessageInput,
} from '../../components/requests/ClientMessageFields';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useChangeAppointmentStatusMutation } from '../../queries/appointments';
import { useStatusMessageTemplatesQuery } from '../../queries/statusMessageTemplates';

const cancellationSchema = object({ message: clientMessageSchema });

export function CancelAppointmentScreen({
  route,
}: RouteProps<'CancelAppointment'>) {
  const { appointment, isClientReachable } = route.params;
  const templatesQuery = useStatusMessageTemplatesQuery(appointment.requestId);
  const changeStatus = useChangeAppointmentStatusMutation(appointment);
  const title = t('appointments.actions.cancel');

  return (
    <QueryScreen query={templatesQuery} title={title} shape="fields">
      {templates => (
        <EditorScreen
          title={title}
          subtitle={appointment.clientName}
          submitLabel={title}
          isSubmitDestructive
          initialValues={{
            notifyClient: isClientReachable,
            message: templates.appointmentCancellation,
          }}
          validationSchema={cancellationSchema}
          onSave={async values => {
            await changeStatus.mutateAsync({
              to: 'cancelled',
              ...toClientMessageInput(values),
            });
            return t('appointments.cancellation.done');
          }}
        >
          {() => (
            <>
              <AppointmentSummary appointment={appointment} />
              <Notice message={t('appointments.cancellation.explanation')} />
              {isClientReachable ? (
                <ClientMessageFields
                  requestId={appointment.requestId}
                  hint={t('appointments.cancellation.messageHint')}
                />
              ) : (
                <UnreachableClientNotice />
              )}
            </>
          )}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
