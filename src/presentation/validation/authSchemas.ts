import { string } from 'yup';
import { t } from '../i18n';
import { emailSchema } from './fieldSchemas';

export const MIN_PASSWORD_LENGTH = 8;

export const requiredEmailSchema = emailSchema.required(
  t('auth.email.required'),
);

export const currentPasswordSchema = string().required(
  t('auth.password.required'),
);

const tooShortMessage = t('auth.password.tooShort', {
  min: MIN_PASSWORD_LENGTH,
});

export const newPasswordSchema = string()
  .required(tooShortMessage)
  .min(MIN_PASSWORD_LENGTH, tooShortMessage);

/** Six digits, with any spaces or dashes that were pasted with them. `cast` returns the digits. */
export const codeSchema = string()
  .transform((text: string) => text.replace(/[\s-]/g, ''))
  .required(t('auth.code.invalid'))
  .matches(/^\d{6}$/, t('auth.code.invalid'));
