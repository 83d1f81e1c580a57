import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { WallClock } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useUpdateProfileMutation } from '../../queries/profile';
import { showToast } from '../../store/toastStore';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

const CLOCK_FORMATS: Schema<'ClockFormat'>[] = ['h24', 'h12'];
const EXAMPLE_MINUTE_OF_DAY = 14 * 60 + 30;

const CLOCK_OPTIONS = CLOCK_FORMATS.map(format => ({
  value: format,
  label: t(`settings.clock.${format}`),
  description: new WallClock('UTC', format).formatMinuteOfDay(
    EXAMPLE_MINUTE_OF_DAY,
  ),
}));

export function ClockFormatRow() {
  const { clockFormat } = useProfile();
  const updateProfile = useUpdateProfileMutation();
  const [isOpen, setIsOpen] = useState(false);

  function saveClockFormat(selectedFormat: Schema<'ClockFormat'>): void {
    if (selectedFormat !== clockFormat) {
      updateProfile.mutate(
        { clockFormat: selectedFormat },
        { onSuccess: () => showToast(t('settings.clock.saved')) },
      );
    }
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('settings.clock.label')}
        value={t(`settings.clock.${clockFormat}`)}
        isDisabled={updateProfile.isPending}
        needsConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.clock.label')}
          options={CLOCK_OPTIONS}
          value={clockFormat}
          onSelect={saveClockFormat}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
