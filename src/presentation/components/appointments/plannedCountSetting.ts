import { t } from '../../i18n';
import type { NumberSetting } from '../common/NumberSheet';

export const PLANNED_COUNT_SETTING: NumberSetting = {
  title: t('appointments.planned.title'),
  description: t('appointments.planned.description'),
  min: 1,
  max: 50,
  step: 1,
  presets: [1, 2, 3, 4, 5, 6, 8, 10],
  formatValue: String,
};
