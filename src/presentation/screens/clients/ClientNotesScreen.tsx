import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QueryScreen } from '../../components/common/QueryScreen';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useClientQuery, useUpdateClientMutation } from '../../queries/clients';
import { createTextSchema } from '../../validation/fieldSchemas';

const validationSchema = object({
  notes: createTextSchema(5000),
  allergies: createTextSchema(5000),
});

export function ClientNotesScreen({ route }: RouteProps<'ClientNotes'>) {
  const query = useClientQuery(route.params.clientId);
  const updateClient = useUpdateClientMutation(route.params.clientId);
  const title = t('clients.notes.title');

  return (
    <QueryScreen query={query} title={title} shape="fields">
      {({ name, notes, allergies }) => (
        <EditorScreen
          title={title}
          subtitle={name}
          initialValues={{ notes, allergies }}
          validationSchema={validationSchema}
          onSave={async values => {
            await updateClient.mutateAsync(values);
            return t('clients.notes.saved');
          }}
        >
          {() => (
            <>
              <TextField
                name="notes"
                label={t('clients.notes.label')}
                placeholder={t('clients.notes.placeholder')}
                hint={t('clients.notes.privacy')}
                multiline
                style={styles.notes}
              />
              <TextField
                name="allergies"
                label={t('clients.allergies')}
                placeholder={t('clients.notes.allergiesPlaceholder')}
                hint={t('clients.notes.allergiesHint')}
                multiline
              />
            </>
          )}
        </EditorScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 160 },
});
