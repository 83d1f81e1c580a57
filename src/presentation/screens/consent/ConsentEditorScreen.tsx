import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { toQuestionInput } from '../../../domain/formDraft';
import type { Schema } from '../../../domain/schema';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Section } from '../../components/common/Section';
import { AddQuestionButton } from '../../components/forms/AddQuestionButton';
import { FormEditorScreen } from '../../components/forms/FormEditorScreen';
import { useFormDraft } from '../../hooks/useFormDraft';
import { t } from '../../i18n';
import {
  useConsentFormQuery,
  useUpdateConsentFormMutation,
} from '../../queries/consentForm';
import { discardSavedFormDraft } from '../../store/formDraftStore';
import { showToast } from '../../store/toastStore';

function ConsentEditor({ form }: { form: Schema<'ConsentForm'> }) {
  const navigation = useNavigation();
  const { draft, hasUnsavedChanges } = useFormDraft('consent', form);
  const updateForm = useUpdateConsentFormMutation();

  function saveForm(): void {
    updateForm.mutate(
      {
        isEnabled: form.isEnabled,
        text: draft.text,
        questions: draft.questions.map(toQuestionInput),
      },
      {
        onSuccess() {
          discardSavedFormDraft(draft);
          showToast(t('consent.editor.saved'));
        },
      },
    );
  }

  return (
    <FormEditorScreen
      title={t('consent.editor.title')}
      draft={draft}
      hasUnsavedChanges={hasUnsavedChanges}
      isSaving={updateForm.isPending}
      onSave={saveForm}
      addButtons={
        <AddQuestionButton label={t('forms.question.add')} draft={draft} />
      }
    >
      <Section title={t('consent.editor.text')}>
        <Card style={styles.textCard}>
          <AppText numberOfLines={4}>{draft.text}</AppText>
          <Button
            label={t('consent.editor.editText')}
            icon={Pencil}
            variant="link"
            isCompact
            onPress={() => navigation.navigate('ConsentTextEditor', { draft })}
            style={styles.editButton}
          />
        </Card>
      </Section>
      <Section title={t('consent.editor.questions')}>
        <Notice icon={Lock} message={t('consent.editor.alwaysAsked')} />
      </Section>
    </FormEditorScreen>
  );
}

export function ConsentEditorScreen() {
  const query = useConsentFormQuery();
  return (
    <QueryScreen query={query} title={t('consent.editor.title')} shape="cards">
      {form => <ConsentEditor form={form} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  textCard: { paddingBottom: 2 },
  editButton: { alignSelf: 'flex-start' },
});
