import { string } from 'yup';
import { parseMoneyInput } from '../../domain/money';
import { t } from '../i18n';

export function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, t('common.validation.maxLength', { max: maxLength }));
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).required(t('common.validation.required'));
}

export const emailSchema = string().trim().email(t('common.validation.email'));

/** Accepts an empty field, or text that `parseMoneyInput` reads. */
export function createMoneySchema(currency: string) {
  return string()
    .trim()
    .test(
      'amount',
      t('common.validation.amount'),
      text => !text || parseMoneyInput(text, currency) !== undefined,
    );
}
