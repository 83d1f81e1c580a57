import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';

const CALENDAR_MODES = ['month', 'agenda'] as const;

export type CalendarMode = (typeof CALENDAR_MODES)[number];

interface Props {
  mode: CalendarMode;
  onChangeMode(mode: CalendarMode): void;
  onShiftMonth(monthOffset: number): void;
  onSelectToday(): void;
}

export function CalendarToolbar({
  mode,
  onChangeMode,
  onShiftMonth,
  onSelectToday,
}: Props) {
  return (
    <View style={styles.toolbar}>
      <ChipRow role="tablist">
        {CALENDAR_MODES.map(option => (
          <Chip
            key={option}
            role="tab"
            label={t(`calendar.views.${option}`)}
            isSelected={option === mode}
            onPress={() => onChangeMode(option)}
          />
        ))}
      </ChipRow>
      {mode === 'month' && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.time.previousMonth')}
            variant="plain"
            onPress={() => onShiftMonth(-1)}
          />
          <Button
            label={t('common.time.today')}
            variant="link"
            isCompact
            onPress={onSelectToday}
          />
          <IconButton
            icon={ChevronRight}
            label={t('common.time.nextMonth')}
            variant="plain"
            onPress={() => onShiftMonth(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  pager: { flexDirection: 'row' },
});
