import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { getMonthStart, listMonthDates } from '../../../domain/calendarRange';
import { type DaySchedule, isAppointment } from '../../../domain/daySchedule';
import type { LocalDate, WallClock } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { colors, spacing, typography } from '../../theme';
import { calendarTheme } from '../common/calendarTheme';
import { DayCell, type DayMarking } from './DayCell';

const MAX_DOT_COUNT = 4;

const gridTheme = {
  ...calendarTheme,
  textDayHeaderFontSize: typography.caption.fontSize,
  weekVerticalMargin: 0,
};

interface Props {
  selectedDate: LocalDate;
  /** Empty until the month has loaded. */
  days: DaySchedule[];
  onSelectDate(date: LocalDate): void;
  /** Called on a swipe. The shown month follows `selectedDate` alone. */
  onShiftMonth(monthOffset: number): void;
}

function buildMarking(
  clock: WallClock,
  date: LocalDate,
  day?: DaySchedule,
): DayMarking {
  const today = clock.getToday();
  const entries = day?.entries ?? [];
  const appointments = entries.filter(isAppointment);
  return {
    today: date === today,
    disabled: day?.isBlocked,
    inactive: date < today || (day && !day.hours),
    dots: (day?.isBlocked ? appointments : entries)
      .slice(0, MAX_DOT_COUNT)
      .map(entry => ({
        key: entry.id,
        color: isAppointment(entry) ? colors.gold : colors.textSecondary,
      })),
    accessibilityLabel: [
      clock.formatPattern(date, 'dddd D MMMM'),
      date === today && t('common.time.today'),
      appointments.length > 0 &&
        t('calendar.day.appointmentCount', { count: appointments.length }),
      day?.isBlocked && t('calendar.day.blocked'),
    ]
      .filter(Boolean)
      .join(', '),
  };
}

export function MonthGrid({
  selectedDate,
  days,
  onSelectDate,
  onShiftMonth,
}: Props) {
  const clock = useWallClock();
  const markedDates = Object.fromEntries(
    listMonthDates(selectedDate).map((date, index) => [
      date,
      {
        ...buildMarking(clock, date, days[index]),
        selected: date === selectedDate,
      },
    ]),
  );

  return (
    <Calendar
      initialDate={getMonthStart(selectedDate)}
      firstDay={1}
      enableSwipeMonths
      hideArrows
      hideExtraDays
      renderHeader={() => null}
      dayComponent={DayCell}
      markedDates={markedDates}
      theme={gridTheme}
      style={styles.grid}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      onPressArrowLeft={() => onShiftMonth(-1)}
      onPressArrowRight={() => onShiftMonth(1)}
    />
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm },
});
