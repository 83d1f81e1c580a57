import { ClientContactFields } from '../../components/clients/ClientContactFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useClientQuery, useUpdateClientMutation } from '../../queries/clients';
import {
  clientContactSchema,
  getClientContactValues,
  toClientInput,
} from '../../validation/clientContactForm';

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
          {() => <ClientContactFields />}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}
