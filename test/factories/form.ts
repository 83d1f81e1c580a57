import {
  createFormDraft,
  type FormDraft,
  type FormPurpose,
} from '../../src/domain/formDraft';
import type { Schema } from '../../src/domain/schema';

export function buildQuestion(
  overrides: Partial<Schema<'QuestionInput'>> = {},
): Schema<'QuestionInput'> {
  return {
    kind: 'custom',
    label: 'Is this a cover-up?',
    type: 'yesNo',
    required: false,
    options: [],
    ...overrides,
  };
}

export function buildQuestions(
  count: number,
  type: Schema<'QuestionType'> = 'yesNo',
): Schema<'QuestionInput'>[] {
  return Array.from({ length: count }, (_item, index) =>
    buildQuestion({ label: `Question ${index + 1}`, type }),
  );
}

export function buildFormVersion(
  questions: Schema<'QuestionInput'>[],
  version = 1,
): Schema<'FormVersion'> {
  return {
    id: `form-version-${version}`,
    version,
    createdAt: '2027-05-01T08:00:00Z',
    questions: questions.map((question, position) => ({
      ...question,
      id: `question-${position}`,
      options: question.options ?? [],
      position,
    })),
  };
}

export function buildFormDraft(
  questions: Schema<'QuestionInput'>[] = [],
  purpose: FormPurpose = 'booking',
): FormDraft {
  return createFormDraft(purpose, { version: 1, questions });
}

export function buildConsentForm(
  overrides: Partial<Schema<'ConsentForm'>> = {},
): Schema<'ConsentForm'> {
  return {
    isEnabled: false,
    version: 1,
    text: 'I agree to be tattooed.',
    questions: [buildQuestion({ label: 'Any allergies?' })],
    ...overrides,
  };
}

export function buildHealthAnswer(
  overrides: Partial<Schema<'Answer'>> = {},
): Schema<'Answer'> {
  return {
    questionId: 'question-0',
    label: 'Any allergies?',
    type: 'shortText',
    displayValue: 'Latex',
    fileUrls: [],
    thumbnailUrls: [],
    ...overrides,
  };
}

export function buildConsentRecord(
  overrides: Partial<Schema<'ConsentRecord'>> = {},
): Schema<'ConsentRecord'> {
  return {
    id: 'record-1',
    requestId: 'request-1',
    signerName: 'Maya Okafor',
    signedAt: '2027-05-31T16:30:00Z',
    dateOfBirth: '1996-03-14',
    isUnderage: false,
    isIdChecked: false,
    version: 1,
    text: 'I agree to be tattooed.',
    signaturePath: '',
    answers: [buildHealthAnswer()],
    ...overrides,
  };
}
