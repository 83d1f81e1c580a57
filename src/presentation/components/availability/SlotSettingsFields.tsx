import { useField } from 'formik';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { ChipPicker } from '../common/ChipPicker';
import type { Glyph } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { type NumberSetting, NumberSheet } from '../common/NumberSheet';

const GRANULARITY_OPTIONS = ([30, 60, 120] as const).map(value => ({
  value,
  label: t(`availability.granularity.min${value}`),
}));

function formatDayCount(count: number): string {
  return count === 0
    ? t('availability.none')
    : t('availability.dayCount', { count });
}

const NOTICE_SETTING: NumberSetting = {
  title: t('availability.notice.title'),
  description: t('availability.notice.description'),
  min: 0,
  max: 60,
  step: 1,
  presets: [0, 1, 2, 3, 7, 14, 30, 60],
  formatValue: formatDayCount,
};

const HORIZON_SETTING: NumberSetting = {
  title: t('availability.horizon.title'),
  description: t('availability.horizon.description'),
  min: 7,
  max: 365,
  step: 1,
  presets: [14, 30, 60, 90, 120, 180, 270, 365],
  formatValue: formatDayCount,
};

const BUFFER_SETTING: NumberSetting = {
  title: t('availability.buffer.title'),
  description: t('availability.buffer.description'),
  min: 0,
  max: 240,
  step: 5,
  presets: [0, 10, 15, 20, 30, 45, 60, 120],
  formatValue: bufferMin =>
    bufferMin === 0 ? t('availability.none') : formatDuration(bufferMin),
};

interface NumberRowProps {
  name: keyof Schema<'Availability'>;
  icon: Glyph;
  setting: NumberSetting;
  formatValue?(value: number): string;
}

function NumberRow({
  name,
  icon,
  setting,
  formatValue = setting.formatValue,
}: NumberRowProps) {
  const [{ value }, , { setValue }] = useField<number>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={setting.title}
        icon={icon}
        value={formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NumberSheet
          setting={setting}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Edits the granularity, notice, horizon and buffer in the surrounding form. */
export function SlotSettingsFields() {
  const [granularity, , { setValue }] =
    useField<Schema<'Granularity'>>('granularityMin');
  return (
    <>
      <ChipPicker
        label={t('availability.granularity.label')}
        options={GRANULARITY_OPTIONS}
        value={granularity.value}
        onChange={setValue}
      />
      <ListGroup>
        <NumberRow
          name="minNoticeDays"
          icon={Hourglass}
          setting={NOTICE_SETTING}
        />
        <NumberRow
          name="horizonDays"
          icon={CalendarRange}
          setting={HORIZON_SETTING}
          formatValue={count => t('availability.horizon.value', { count })}
        />
        <NumberRow name="bufferMin" icon={Timer} setting={BUFFER_SETTING} />
      </ListGroup>
    </>
  );
}
