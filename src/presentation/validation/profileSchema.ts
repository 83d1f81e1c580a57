import { array, object, string } from 'yup';
import {
  MAX_STYLE_TAG_COUNT,
  MAX_STYLE_TAG_LENGTH,
  mergeStyleTags,
  parseStyleTags,
} from '../../domain/styleTags';
import { t } from '../i18n';
import { createRequiredTextSchema, createTextSchema } from './fieldSchemas';

/** Checks the selected tags together with the typed ones, because both are saved. */
const styleTagInputSchema = string().test('styleTags', (text, context) => {
  const tags = mergeStyleTags(
    context.parent.styleTags,
    parseStyleTags(text ?? ''),
  );
  if (tags.length > MAX_STYLE_TAG_COUNT) {
    return context.createError({
      message: t('profile.styleTags.tooMany', { max: MAX_STYLE_TAG_COUNT }),
    });
  }
  if (tags.some(tag => tag.length > MAX_STYLE_TAG_LENGTH)) {
    return context.createError({
      message: t('profile.styleTags.tooLong', { max: MAX_STYLE_TAG_LENGTH }),
    });
  }
  return true;
});

export const profileSchema = object({
  displayName: createRequiredTextSchema(80),
  city: createTextSchema(80),
  bio: createTextSchema(5_000),
  styleTagInput: styleTagInputSchema,
  faqs: array(
    object({
      question: createRequiredTextSchema(200),
      answer: createRequiredTextSchema(2_000),
    }),
  ),
  policies: createTextSchema(20_000),
  studioAddress: createTextSchema(500),
});
