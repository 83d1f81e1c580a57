import { useState } from 'react';
import {
  type DraftQuestion,
  type FormPurpose,
  removeQuestion,
  upsertQuestion,
} from '../../../domain/formDraft';
import { generateId } from '../../../domain/id';
import { normalizeQuestion } from '../../../domain/question';
import { EditorScreen } from '../../components/common/EditorScreen';
import { QuestionFields } from '../../components/forms/QuestionFields';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { storeFormDraft } from '../../store/formDraftStore';
import { createQuestionSchema } from '../../validation/questionSchema';

/** The inputs that show when a question becomes a choice. */
const BLANK_OPTIONS = ['', ''];

function createBlankQuestion(purpose: FormPurpose): DraftQuestion {
  const isHealthQuestion = purpose === 'consent';
  return {
    key: generateId(),
    kind: 'custom',
    label: '',
    type: isHealthQuestion ? 'yesNo' : 'shortText',
    required: isHealthQuestion,
    options: [],
  };
}

/** Adds a question to a draft or changes one. Nothing reaches the server until the form is saved. */
export function QuestionEditorScreen({ route }: RouteProps<'QuestionEditor'>) {
  const { draft } = route.params;
  const isNew = route.params.question === undefined;
  const [question] = useState(
    () => route.params.question ?? createBlankQuestion(draft.purpose),
  );
  const remainingDraft = removeQuestion(draft, question.key);

  return (
    <EditorScreen
      title={t(isNew ? 'forms.question.newTitle' : 'forms.question.editTitle')}
      submitLabel={t(isNew ? 'forms.question.add' : 'common.done')}
      needsConnection={false}
      initialValues={{
        ...question,
        options: question.options.length > 0 ? question.options : BLANK_OPTIONS,
      }}
      validationSchema={createQuestionSchema(remainingDraft)}
      onSave={async values => {
        storeFormDraft(upsertQuestion(draft, normalizeQuestion(values)));
        return t(isNew ? 'forms.question.added' : 'forms.question.changed');
      }}
      deletion={
        isNew
          ? undefined
          : {
              label: t('forms.question.remove'),
              confirmationTitle: t('forms.question.removeTitle'),
              confirmationMessage: t('forms.question.removeMessage'),
              onDelete: async () => {
                storeFormDraft(remainingDraft);
                return t('forms.question.removed');
              },
            }
      }
    >
      {() => <QuestionFields purpose={draft.purpose} />}
    </EditorScreen>
  );
}
