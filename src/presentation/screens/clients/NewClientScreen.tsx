import { useState } from 'react';
import { generateId } from '../../../domain/id';
import { ClientContactFields } from '../../components/clients/ClientContactFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useCreateClientMutation } from '../../queries/clients';
import {
  clientContactSchema,
  getClientContactValues,
  toClientInput,
} from '../../validation/clientContactForm';

export function NewClientScreen({ navigation }: RouteProps<'NewClient'>) {
  const [clientId] = useState(generateId);
  const createClient = useCreateClientMutation();

  return (
    <EditorScreen
      title={t('clients.editor.newTitle')}
      initialValues={getClientContactValues()}
      validationSchema={clientContactSchema}
      onSave={async values => {
        const { name } = await createClient.mutateAsync({
          ...toClientInput(values),
          id: clientId,
        });
        return t('clients.editor.added', { name });
      }}
      onDone={() => navigation.replace('ClientDetail', { clientId })}
    >
      {() => <ClientContactFields />}
    </EditorScreen>
  );
}
