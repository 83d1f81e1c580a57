import type { CalendarProps } from 'react-native-calendars';
import { colors, typography } from '../../theme';

export const calendarTheme: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  dayTextColor: colors.text,
  monthTextColor: colors.text,
  selectedDayBackgroundColor: colors.gold,
  selectedDayTextColor: colors.textOnGold,
  textDayFontSize: typography.body.fontSize,
  textDayFontWeight: '400',
  textDisabledColor: colors.switchTrack,
  textMonthFontWeight: '600',
  textSectionTitleColor: colors.textSecondary,
  todayTextColor: colors.gold,
};
