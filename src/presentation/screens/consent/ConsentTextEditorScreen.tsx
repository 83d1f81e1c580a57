import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { storeFormDraft } from '../../store/formDraftStore';
import { createRequiredTextSchema } from '../../validation/fieldSchemas';

const MAX_TEXT_LENGTH = 20_000;

const consentTextSchema = object({
  text: createRequiredTextSchema(MAX_TEXT_LENGTH),
});

/** Changes the text of a draft. Nothing reaches the server until the form is saved. */
export function ConsentTextEditorScreen({
  route,
}: RouteProps<'ConsentTextEditor'>) {
  const { draft } = route.params;
  return (
    <EditorScreen
      title={t('consent.editor.textTitle')}
      submitLabel={t('common.done')}
      needsConnection={false}
      initialValues={{ text: draft.text }}
      validationSchema={consentTextSchema}
      onSave={async ({ text }) => {
        storeFormDraft({ ...draft, text: text.trim() });
        return t('consent.editor.textChanged');
      }}
    >
      {() => (
        <TextField
          name="text"
          label={t('consent.editor.text')}
          hint={t('consent.disclaimer')}
          multiline
          style={styles.text}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 480 },
});
