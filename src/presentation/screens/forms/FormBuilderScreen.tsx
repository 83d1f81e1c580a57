import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { toQuestionInput } from '../../../domain/formDraft';
import type { Schema } from '../../../domain/schema';
import { Button } from '../../components/common/Button';
import { Columns } from '../../components/common/Columns';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { AddQuestionButton } from '../../components/forms/AddQuestionButton';
import { FormEditorScreen } from '../../components/forms/FormEditorScreen';
import { PredefinedQuestionSheet } from '../../components/forms/PredefinedQuestionSheet';
import { useFormDraft } from '../../hooks/useFormDraft';
import { t } from '../../i18n';
import {
  useCreateFormVersionMutation,
  useFormVersionQuery,
  usePredefinedQuestionsQuery,
} from '../../queries/bookingForm';
import { discardSavedFormDraft } from '../../store/formDraftStore';
import { showToast } from '../../store/toastStore';

function FormBuilder({ formVersion }: { formVersion: Schema<'FormVersion'> }) {
  const { draft, hasUnsavedChanges } = useFormDraft('booking', formVersion);
  const predefinedQuestionsQuery = usePredefinedQuestionsQuery();
  const createVersion = useCreateFormVersionMutation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  function saveForm(): void {
    createVersion.mutate(
      { questions: draft.questions.map(toQuestionInput) },
      {
        onSuccess() {
          discardSavedFormDraft(draft);
          showToast(t('forms.saved'));
        },
      },
    );
  }

  return (
    <>
      <FormEditorScreen
        title={t('forms.title')}
        draft={draft}
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={createVersion.isPending}
        onSave={saveForm}
        addButtons={
          <Columns weights={[8, 7]}>
            <Button
              label={t('forms.editor.addPredefined')}
              icon={Plus}
              variant="secondary"
              isCompact
              onPress={() => setIsLibraryOpen(true)}
            />
            <AddQuestionButton
              label={t('forms.editor.addCustom')}
              draft={draft}
            />
          </Columns>
        }
      >
        <Notice icon={Lock} message={t('forms.alwaysAsked')} />
      </FormEditorScreen>
      {isLibraryOpen && (
        <PredefinedQuestionSheet
          draft={draft}
          query={predefinedQuestionsQuery}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </>
  );
}

export function FormBuilderScreen() {
  const query = useFormVersionQuery();
  return (
    <QueryScreen query={query} title={t('forms.title')} shape="cards">
      {formVersion => <FormBuilder formVersion={formVersion} />}
    </QueryScreen>
  );
}
