import { useState } from 'react';
import { object } from 'yup';
import { generateId } from '../../../domain/id';
import type { Schema } from '../../../domain/schema';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { TextField } from '../../components/common/TextField';
import {
  ClientMessageFields,
  clientMessageSchema,
  toClientMessageInput,
} from '../../components/requests/ClientMessageFields';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import {
  useChangeRequestStatusMutation,
  useRequestQuery,
} from '../../queries/request';
import { useStatusMessageTemplatesQuery } from '../../queries/statusMessageTemplates';
import { createTextSchema } from '../../validation/fieldSchemas';

const validationSchema = object({
  message: clientMessageSchema,
  declineReason: createTextSchema(2000),
});

/** Declines a request or cancels a confirmed one. */
export function CloseRequestScreen({ route }: RouteProps<'CloseRequest'>) {
  const { requestId, to } = route.params;
  const [statusChangeId] = useState(generateId);
  const requestQuery = useRequestQuery(requestId);
  const templatesQuery = useStatusMessageTemplatesQuery(requestId);
  const changeStatus = useChangeRequestStatusMutation(requestId);
  const title = t(`requests.closure.${to}.title`);

  const renderEditor = (request: Schema<'BookingRequest'>) => (
    <QueryScreen query={templatesQuery} title={title} shape="fields">
      {templates => (
        <EditorScreen
          title={title}
          subtitle={request.clientName}
          submitLabel={title}
          isSubmitDestructive
          initialValues={{
            notifyClient: request.allowedActions.includes('sendMessage'),
            message:
              to === 'declined' ? templates.decline : templates.cancellation,
            declineReason: '',
          }}
          validationSchema={validationSchema}
          onSave={async values => {
            await changeStatus.mutateAsync({
              id: statusChangeId,
              to,
              declineReason: values.declineReason.trim() || undefined,
              ...toClientMessageInput(values),
            });
            return t(`requests.history.status.${to}`);
          }}
        >
          {form => (
            <>
              {form.initialValues.notifyClient ? (
                <ClientMessageFields requestId={requestId} />
              ) : (
                <Notice isWarning message={t('requests.closure.unreachable')} />
              )}
              {to === 'declined' && (
                <TextField
                  name="declineReason"
                  label={t('requests.closure.reason')}
                  hint={t('requests.closure.reasonHint')}
                  isOptional
                  returnKeyType="done"
                />
              )}
              <Notice message={t(`requests.closure.${to}.notice`)} />
            </>
          )}
        </EditorScreen>
      )}
    </QueryScreen>
  );

  return (
    <QueryScreen query={requestQuery} title={title} shape="fields">
      {renderEditor}
    </QueryScreen>
  );
}
