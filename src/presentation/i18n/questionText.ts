import { findExceededLimit, type FormDraft } from '../../domain/formDraft';
import type { Schema } from '../../domain/schema';
import { t } from '.';

/** Returns text such as "Long text" or "Single choice · 3 options". */
export function describeQuestionType({
  type,
  options = [],
}: Schema<'QuestionInput'>): string {
  const typeName =
    type === 'image' ? t('forms.summary.image') : t(`forms.types.${type}`);
  return options.length === 0
    ? typeName
    : `${typeName} · ${t('forms.summary.optionCount', { count: options.length })}`;
}

/** Returns the sentence that refuses one more question of `type`, or undefined within the limits. */
export function describeExceededLimit(
  draft: FormDraft,
  type?: Schema<'QuestionType'>,
): string | undefined {
  const limit = findExceededLimit(draft, type);
  return limit && t(`forms.limits.${limit.name}`, { max: limit.max });
}

/** Returns "Unsaved changes", or text such as "9 questions". */
export function describeDraftState(
  draft: FormDraft,
  hasUnsavedChanges: boolean,
): string {
  return hasUnsavedChanges
    ? t('forms.editor.unsaved')
    : t('forms.editor.questionCount', { count: draft.questions.length });
}
