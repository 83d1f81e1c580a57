import { ClientContactFields } from '../../components/clients/ClientContactFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useClientQuery, useUpdateClientMutation } from '../../queries/clients';
import {
  clientContactSchema,
  type ClientContactValues,
  getClientContactValues,
  toClientInput,
} from '../../validation/clientContactForm';

function isContactReplaced(
  stored: ClientContactValues,
  edited: ClientContactValues,
): boolean {
  return (['email', 'whatsappNumber'] as const).some(
    name => stored[name] !== '' && stored[name] !== edited[name].trim(),
  );
}

export function ClientEditorScreen({ route }: RouteProps<'ClientEditor'>) {
  const query = useClientQuery(route.params.clientId);
  const updateClient = useUpdateClientMutation(route.params.clientId);
  const title = t('clients.editor.editTitle');

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {client => (
        <EditorScreen
          title={title}
          initialValues={getClientContactValues(client)}
          validationSchema={clientContactSchema}
          onSave={async values => {
            await updateClient.mutateAsync(toClientInput(values));
            return t('clients.editor.saved');
          }}
        >
          {form => (
            <>
              <ClientContactFields />
              {isContactReplaced(form.initialValues, form.values) && (
                <Notice message={t('clients.editor.linkRevocation')} />
              )}
            </>
          )}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
