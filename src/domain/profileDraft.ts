import type { Schema } from './schema';
import { mergeStyleTags, parseStyleTags } from './styleTags';

const CONTENT_FIELDS = [
  'displayName',
  'city',
  'bio',
  'styleTags',
  'faqs',
  'policies',
  'studioAddress',
] as const;

type ProfileContent = Pick<Schema<'Profile'>, (typeof CONTENT_FIELDS)[number]>;

/** Holds only the edited fields, so that saving it keeps what another device changed in the others. */
export type ProfileDraft = Partial<ProfileContent>;

export interface ProfileValues extends ProfileContent {
  /** Tags that are typed but not yet added. */
  styleTagInput: string;
}

/** Returns the fields of `values` that differ from `saved`, or undefined when none does. */
export function computeProfileDraft(
  saved: ProfileContent,
  values: ProfileValues,
): ProfileDraft | undefined {
  const edited: ProfileContent = {
    ...values,
    styleTags: mergeStyleTags(
      values.styleTags,
      parseStyleTags(values.styleTagInput),
    ),
  };
  const changedFields = CONTENT_FIELDS.filter(
    field => JSON.stringify(edited[field]) !== JSON.stringify(saved[field]),
  );
  return changedFields.length > 0
    ? Object.fromEntries(changedFields.map(field => [field, edited[field]]))
    : undefined;
}
