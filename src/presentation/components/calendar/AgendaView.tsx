import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaList, CalendarProvider } from 'react-native-calendars';
import { listAgendaDays } from '../../../domain/agenda';
import type { ScheduleEntry } from '../../../domain/daySchedule';
import type { LocalDate } from '../../../domain/WallClock';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import type { ScheduleQuery } from '../../queries/schedule';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { ScheduleEntryRow } from './ScheduleEntryRow';

interface AgendaItem {
  date: LocalDate;
  entry: ScheduleEntry;
}

interface Props {
  query: ScheduleQuery;
  onShowMore(): void;
}

function renderItem({ item }: { item: AgendaItem }) {
  return (
    <View style={styles.item}>
      <ScheduleEntryRow entry={item.entry} date={item.date} />
    </View>
  );
}

function AgendaEmptyState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('calendar.agenda.emptyTitle')}
      message={t('calendar.agenda.emptyMessage')}
    >
      <Button
        label={t('appointments.newBooking.title')}
        icon={CalendarPlus}
        needsConnection
        onPress={() => navigation.navigate('NewBooking', {})}
      />
    </EmptyState>
  );
}

function AgendaFooter({ query, onShowMore }: Props) {
  const clock = useWallClock();
  const lastDay = query.days.at(-1);
  if (!lastDay || !query.isComplete) {
    return <QueryFallback query={query} shape="rows" />;
  }
  return (
    <View style={styles.footer}>
      <AppText variant="secondary">
        {t('calendar.agenda.end', {
          month: clock.formatPattern(lastDay.date, 'MMMM'),
        })}
      </AppText>
      <Button
        label={t('calendar.agenda.showMore')}
        variant="link"
        isCompact
        onPress={onShowMore}
      />
    </View>
  );
}

export function AgendaView({ query, onShowMore }: Props) {
  const clock = useWallClock();
  const refreshControl = useRefreshControl(query.refetch);
  const today = clock.getToday();
  const sections = useMemo(
    () =>
      listAgendaDays(clock, query.days, today).map(({ date, entries }) => ({
        key: date,
        title: date,
        data: entries.map(entry => ({ key: entry.id, date, entry })),
      })),
    [clock, query.days, today],
  );

  if (query.days.length === 0) {
    return <QueryFallback query={query} shape="rows" />;
  }
  return (
    // AgendaList keeps its first renderSectionHeader, so it remounts when the result would change.
    <CalendarProvider key={`${today} ${clock.timezone}`} date={today}>
      <AgendaList
        sections={sections}
        renderItem={renderItem}
        keyExtractor={({ key }: { key: string }) => key}
        avoidDateUpdates
        // AgendaList passes the section title, although it declares the argument of SectionList.
        renderSectionHeader={(date: unknown) => (
          <AppText
            role="heading"
            variant="bodyStrong"
            style={styles.sectionTitle}
          >
            {formatRelativeDate(clock, String(date))}
          </AppText>
        )}
        refreshControl={refreshControl}
        ListEmptyComponent={AgendaEmptyState}
        ListFooterComponent={
          <AgendaFooter query={query} onShowMore={onShowMore} />
        }
      />
    </CalendarProvider>
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.screen,
  },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  footer: { alignItems: 'center', padding: spacing.lg },
});
