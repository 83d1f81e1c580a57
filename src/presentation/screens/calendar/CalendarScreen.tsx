import { useState } from 'react';
import { getMonthStart } from '../../../domain/calendarRange';
import type { LocalDate, WallClock } from '../../../domain/WallClock';
import { AgendaView } from '../../components/calendar/AgendaView';
import { CalendarMenus } from '../../components/calendar/CalendarMenus';
import {
  type CalendarMode,
  CalendarToolbar,
} from '../../components/calendar/CalendarToolbar';
import { MonthView } from '../../components/calendar/MonthView';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { useTimeDerivedValue } from '../../hooks/useTimeDerivedValue';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { AGENDA_MONTH_COUNT } from '../../queries/calendarPrefetch';
import { useScheduleQuery } from '../../queries/schedule';

function formatMonthTitle(clock: WallClock, date: LocalDate): string {
  const isCurrentYear =
    clock.formatPattern(date, 'YYYY') ===
    clock.formatPattern(Date.now(), 'YYYY');
  return clock.formatPattern(date, isCurrentYear ? 'MMMM' : 'MMM YYYY');
}

export function CalendarScreen() {
  const clock = useWallClock();
  const [mode, setMode] = useState<CalendarMode>('month');
  // While undefined, the selection follows the current date across midnight.
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const [agendaMonthCount, setAgendaMonthCount] = useState(AGENDA_MONTH_COUNT);

  const isAgenda = mode === 'agenda';
  const today = useTimeDerivedValue(() => clock.getToday());
  const date = isAgenda ? today : (pickedDate ?? today);
  const query = useScheduleQuery(date, isAgenda ? agendaMonthCount : 1);

  function shiftMonth(monthOffset: number) {
    const monthStart = getMonthStart(date, monthOffset);
    setPickedDate(monthStart === getMonthStart(today) ? undefined : monthStart);
  }

  return (
    <Screen
      savedAt={query.dataUpdatedAt}
      header={
        <Header
          isTab
          title={
            isAgenda
              ? t('calendar.agenda.title')
              : formatMonthTitle(clock, date)
          }
          actions={<CalendarMenus date={date} />}
        />
      }
    >
      <CalendarToolbar
        mode={mode}
        onChangeMode={setMode}
        onShiftMonth={shiftMonth}
        onSelectToday={() => setPickedDate(undefined)}
      />
      {isAgenda ? (
        <AgendaView
          query={query}
          onShowMore={() =>
            setAgendaMonthCount(agendaMonthCount + AGENDA_MONTH_COUNT)
          }
        />
      ) : (
        <MonthView
          query={query}
          selectedDate={date}
          onSelectDate={setPickedDate}
          onShiftMonth={shiftMonth}
        />
      )}
    </Screen>
  );
}
