import { object, string } from 'yup';
import { formatMoneyInput, parseMoneyInput } from '../../domain/money';
import type { Schema } from '../../domain/schema';
import { parseSizeInput } from '../../domain/size';
import { t } from '../i18n';
import { createMoneySchema, createRequiredTextSchema } from './fieldSchemas';

const MIN_SIZE_CM = 1;
const MAX_SIZE_CM = 300;
const DEFAULT_DURATION_MIN = 120;

/** The text fields hold what was typed. They keep the API's names, so that its errors find them. */
export interface FlashDesignValues {
  /** The URI of a newly picked image, or an empty string. */
  imageUri: string;
  title: string;
  sizeCm: string;
  priceMinor: string;
  durationMin: number;
  isRepeatable: boolean;
}

export function getFlashDesignValues(
  design: Schema<'FlashDesign'> | undefined,
): FlashDesignValues {
  return {
    imageUri: '',
    title: design?.title ?? '',
    sizeCm: design?.sizeCm.toString() ?? '',
    priceMinor: design
      ? formatMoneyInput(design.priceMinor, design.currency)
      : '',
    durationMin: design?.durationMin ?? DEFAULT_DURATION_MIN,
    isRepeatable: design?.isRepeatable ?? false,
  };
}

export function createFlashDesignSchema(
  currency: string,
  isImageRequired: boolean,
) {
  return object({
    imageUri: isImageRequired
      ? string().required(t('portfolio.flash.imageRequired'))
      : string(),
    title: createRequiredTextSchema(80),
    sizeCm: string().test(
      'size',
      t('portfolio.flash.sizeInvalid', { min: MIN_SIZE_CM, max: MAX_SIZE_CM }),
      (text = '') => {
        const sizeCm = parseSizeInput(text) ?? 0;
        return sizeCm >= MIN_SIZE_CM && sizeCm <= MAX_SIZE_CM;
      },
    ),
    priceMinor: createMoneySchema(currency).required(
      t('common.validation.required'),
    ),
  });
}

/** `values` must have passed `createFlashDesignSchema`. */
export function toFlashDesignInput(
  values: FlashDesignValues,
  currency: string,
): Schema<'FlashDesignInput'> {
  return {
    title: values.title,
    durationMin: values.durationMin,
    isRepeatable: values.isRepeatable,
    sizeCm: parseSizeInput(values.sizeCm) ?? 0,
    priceMinor: parseMoneyInput(values.priceMinor, currency) ?? 0,
  };
}
