import { ScrollView, StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/WallClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScheduleQuery } from '../../queries/schedule';
import { spacing } from '../../theme';
import { QueryFallback } from '../common/QueryFallback';
import { DayDetails } from './DayDetails';
import { MonthGrid } from './MonthGrid';

interface Props {
  query: ScheduleQuery;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  onSelectMonth(monthStart: LocalDate): void;
}

export function MonthView({ query, ...gridProps }: Props) {
  const refreshControl = useRefreshControl(query.refetch);
  const selectedDay = query.days.find(
    day => day.date === gridProps.selectedDate,
  );

  return (
    <ScrollView refreshControl={refreshControl}>
      <View style={styles.content}>
        <MonthGrid days={query.days} {...gridProps} />
        {selectedDay && <DayDetails day={selectedDay} />}
      </View>
      {!selectedDay && <QueryFallback query={query} shape="rows" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
