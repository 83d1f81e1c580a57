import type { DraftQuestion, FormPurpose } from './formDraft';
import type { Schema } from './schema';

export const MAX_LABEL_LENGTH = 150;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 50;
export const MAX_OPTION_LENGTH = 200;

const QUESTION_TYPES: Schema<'QuestionType'>[] = [
  'shortText',
  'longText',
  'number',
  'singleChoice',
  'multiChoice',
  'date',
  'image',
  'yesNo',
];

/** A consent form takes no images. */
export function listQuestionTypes(
  purpose: FormPurpose,
): Schema<'QuestionType'>[] {
  return QUESTION_TYPES.filter(
    type => purpose === 'booking' || type !== 'image',
  );
}

export function isChoiceType(type: Schema<'QuestionType'>): boolean {
  return type === 'singleChoice' || type === 'multiChoice';
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns `options` without surplus whitespace and without the blank ones. */
export function normalizeOptions(options: (string | undefined)[]): string[] {
  return options
    .map(option => collapseWhitespace(option ?? ''))
    .filter(Boolean);
}

/** Returns the first option that repeats an earlier one, ignoring case. */
export function findDuplicateOption(options: string[]): string | undefined {
  const lowerCaseOptions = options.map(option => option.toLowerCase());
  return options.find(
    (option, index) => lowerCaseOptions.indexOf(option.toLowerCase()) < index,
  );
}

/** Returns `question` as the server would store it. */
export function normalizeQuestion(question: DraftQuestion): DraftQuestion {
  return {
    ...question,
    label: collapseWhitespace(question.label),
    options: isChoiceType(question.type)
      ? normalizeOptions(question.options)
      : [],
  };
}
