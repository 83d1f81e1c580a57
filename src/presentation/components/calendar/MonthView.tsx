import { ScrollView, StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../../domain/WallClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScheduleQuery } from '../../queries/schedule';
import { useIsOffline } from '../../store/connectivityStore';
import { spacing } from '../../theme';
import { LoadingState } from '../common/LoadingState';
import { QueryFallback } from '../common/QueryFallback';
import { DayDetails } from './DayDetails';
import { MonthGrid } from './MonthGrid';

interface Props {
  query: ScheduleQuery;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  onShiftMonth(monthOffset: number): void;
}

export function MonthView({ query, ...gridProps }: Props) {
  const refreshControl = useRefreshControl(query.refetch);
  const isOffline = useIsOffline();
  const selectedDay = query.days.find(
    day => day.date === gridProps.selectedDate,
  );

  // A grid without its entries would look like a free month.
  if (!selectedDay && (isOffline || query.error)) {
    return <QueryFallback query={query} shape="rows" />;
  }
  return (
    <ScrollView refreshControl={refreshControl}>
      <View style={styles.content}>
        <MonthGrid days={query.days} {...gridProps} />
        {selectedDay && <DayDetails day={selectedDay} />}
      </View>
      {!selectedDay && <LoadingState shape="rows" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
