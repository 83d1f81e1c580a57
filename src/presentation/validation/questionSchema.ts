import { array, mixed, object, string, type TestContext } from 'yup';
import type { FormDraft } from '../../domain/formDraft';
import {
  findDuplicateOption,
  isChoiceType,
  MAX_LABEL_LENGTH,
  MAX_OPTION_LENGTH,
  MIN_OPTION_COUNT,
  normalizeOptions,
} from '../../domain/question';
import type { Schema } from '../../domain/schema';
import { t } from '../i18n';
import { describeExceededLimit } from '../i18n/questionText';
import { createRequiredTextSchema } from './fieldSchemas';

function describeOptionsError(options: string[]): string | undefined {
  if (options.length < MIN_OPTION_COUNT) {
    return t('forms.options.tooFew', { min: MIN_OPTION_COUNT });
  }
  if (options.some(option => option.length > MAX_OPTION_LENGTH)) {
    return t('forms.options.tooLong', { max: MAX_OPTION_LENGTH });
  }
  const option = findDuplicateOption(options);
  return option && t('forms.options.duplicate', { option });
}

function toTestResult(context: TestContext, message: string | undefined) {
  // yup interpolates a string message, which may quote an option, but not a function's result.
  return message ? context.createError({ message: () => message }) : true;
}

/** Validates a question that joins the questions of `remainingDraft`. */
export function createQuestionSchema(remainingDraft: FormDraft) {
  return object({
    label: createRequiredTextSchema(MAX_LABEL_LENGTH),
    type: mixed<Schema<'QuestionType'>>().test((type, context) =>
      toTestResult(context, describeExceededLimit(remainingDraft, type)),
    ),
    options: array(string()).when('type', {
      is: isChoiceType,
      then: schema =>
        schema.test((options, context) =>
          toTestResult(
            context,
            describeOptionsError(normalizeOptions(options ?? [])),
          ),
        ),
    }),
  });
}
