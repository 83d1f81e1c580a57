import { memo } from 'react';
import { isAppointment, type ScheduleEntry } from '../../../domain/daySchedule';
import type { LocalDate } from '../../../domain/WallClock';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { AppointmentRow } from './AppointmentRow';
import { BlockRow } from './BlockRow';

interface Props {
  entry: ScheduleEntry;
  date: LocalDate;
}

export const ScheduleEntryRow = memo(
  ({ entry, date }: Props) =>
    isAppointment(entry) ? (
      <AppointmentRow appointment={entry} date={date} />
    ) : (
      <BlockRow block={entry} date={date} />
    ),
  arePropsDeepEqual,
);
