import { t } from '../../i18n';
import type { NumberSetting } from '../common/NumberSheet';

/** `min` is the booked count, which the server reports in place of any lower planned count. */
export function createPlannedCountSetting(min = 1): NumberSetting {
  return {
    title: t('appointments.planned.title'),
    description: t('appointments.planned.description'),
    min,
    max: 50,
    step: 1,
    presets: [1, 2, 3, 4, 5, 6, 8, 10].filter(count => count >= min),
    formatValue: String,
  };
}
