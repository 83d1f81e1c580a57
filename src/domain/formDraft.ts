import type { Schema } from './schema';

const MAX_QUESTION_COUNT = 50;
const MAX_IMAGE_QUESTION_COUNT = 5;

export type FormPurpose = 'booking' | 'consent';

export interface DraftQuestion extends Schema<'QuestionInput'> {
  /** Identifies the question within its draft. The server never sees it. */
  key: string;
  options: string[];
}

/** The content of a form while it is edited. Only a consent form has `text`. */
export interface FormDraft {
  purpose: FormPurpose;
  text: string;
  questions: DraftQuestion[];
}

export function createFormDraft(
  purpose: FormPurpose,
  savedForm: {
    version: number;
    text?: string;
    questions: Schema<'QuestionInput'>[];
  },
): FormDraft {
  return {
    purpose,
    text: savedForm.text ?? '',
    questions: savedForm.questions.map((question, index) =>
      createDraftQuestion(question, `${savedForm.version}.${index}`),
    ),
  };
}

export function createDraftQuestion(
  question: Schema<'QuestionInput'>,
  key: string,
): DraftQuestion {
  return { ...toQuestionInput(question), key };
}

/** Returns only the fields of `question` that the API accepts. */
export function toQuestionInput(question: Schema<'QuestionInput'>) {
  const { kind, presetKey, label, type, required, options = [] } = question;
  return { kind, presetKey, label, type, required, options };
}

export function hasSameContent(first: FormDraft, second: FormDraft): boolean {
  const serializeContent = ({ text, questions }: FormDraft) =>
    JSON.stringify([text, questions.map(toQuestionInput)]);
  return serializeContent(first) === serializeContent(second);
}

/** Replaces the question that has the key of `question`, or appends it. */
export function upsertQuestion(
  draft: FormDraft,
  question: DraftQuestion,
): FormDraft {
  const questions = [...draft.questions];
  const index = questions.findIndex(({ key }) => key === question.key);
  questions[index === -1 ? questions.length : index] = question;
  return { ...draft, questions };
}

export function removeQuestion(
  draft: FormDraft,
  questionKey: string,
): FormDraft {
  return {
    ...draft,
    questions: draft.questions.filter(({ key }) => key !== questionKey),
  };
}

/** Returns the limit that one more question of `type` would exceed. */
export function findExceededLimit(
  { questions }: FormDraft,
  type?: Schema<'QuestionType'>,
): { name: 'questionCount' | 'imageQuestionCount'; max: number } | undefined {
  if (questions.length >= MAX_QUESTION_COUNT) {
    return { name: 'questionCount', max: MAX_QUESTION_COUNT };
  }
  const imageQuestionCount = questions.filter(
    question => question.type === 'image',
  ).length;
  return type === 'image' && imageQuestionCount >= MAX_IMAGE_QUESTION_COUNT
    ? { name: 'imageQuestionCount', max: MAX_IMAGE_QUESTION_COUNT }
    : undefined;
}
