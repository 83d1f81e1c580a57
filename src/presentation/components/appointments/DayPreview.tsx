import { StyleSheet, View } from 'react-native';
import {
  type DaySchedule,
  hasOverlap,
  isAppointment,
  isBefore,
  isTimeReserved,
  isWithinHours,
  type Period,
  type ScheduleEntry,
  clipToDay,
} from '../../../domain/daySchedule';
import type { WallClock } from '../../../domain/WallClock';
import { t } from '../../i18n';
import {
  describeBlock,
  describeHours,
  formatTimeRange,
} from '../../i18n/appointmentText';
import { useWallClock } from '../../providers/profile';
import { useDayScheduleQuery } from '../../queries/schedule';
import { useIsOffline } from '../../store/connectivityStore';
import { type ColorName, colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  period: Period;
  /** The appointment that is being moved. */
  excludedId?: string;
}

function PreviewLine({
  time,
  label,
  color,
}: {
  time: string;
  label: string;
  color: ColorName;
}) {
  return (
    <View accessible style={[styles.line, { borderLeftColor: colors[color] }]}>
      <AppText variant="label" color={color} style={styles.time}>
        {time}
      </AppText>
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Returns what is unusual about booking `period`, though the server allows it. */
function describeCaveat(
  clock: WallClock,
  day: DaySchedule,
  period: Period,
): string | undefined {
  if (
    day.entries.some(
      entry => !isAppointment(entry) && hasOverlap(entry, period),
    )
  ) {
    return t('appointments.dayPreview.blockOverlap');
  }
  if (Date.parse(period.endAt) < Date.now()) {
    return t('appointments.dayPreview.past');
  }
  return isWithinHours(clock, day, period)
    ? undefined
    : t('appointments.dayPreview.outsideHours');
}

/** Shows `period` among the other entries of its day. */
export function DayPreview({ period, excludedId }: Props) {
  const clock = useWallClock();
  const isOffline = useIsOffline();
  const date = clock.getDate(period.startAt);
  const { day, error } = useDayScheduleQuery(date);
  if (!day) {
    return (
      <Card variant="dashed" style={styles.pending}>
        <AppText variant="secondary">
          {isOffline || error
            ? t('appointments.dayPreview.unavailable')
            : t('common.loading')}
        </AppText>
      </Card>
    );
  }

  const entries = day.entries.filter(
    entry => entry.id !== excludedId && isTimeReserved(entry),
  );
  const conflicts = entries
    .filter(isAppointment)
    .filter(entry => hasOverlap(entry, period));
  const [firstConflict] = conflicts;
  const message = firstConflict
    ? t('appointments.dayPreview.appointmentOverlap', {
        name: firstConflict.clientName,
        count: conflicts.length,
      })
    : describeCaveat(clock, day, period);

  function renderEntry(entry: ScheduleEntry) {
    const part = clipToDay(clock, entry, date);
    const isConflict = conflicts.some(({ id }) => id === entry.id);
    return (
      <PreviewLine
        key={entry.id}
        time={
          part.isWholeDay
            ? t('calendar.block.allDay')
            : formatTimeRange(clock, part)
        }
        label={isAppointment(entry) ? entry.clientName : describeBlock(entry)}
        color={isConflict ? 'danger' : 'textSecondary'}
      />
    );
  }

  return (
    <Card variant={firstConflict ? 'danger' : 'solid'} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">
          {clock.formatPattern(date, 'dddd D')}
        </AppText>
        <AppText variant="secondary">{describeHours(clock, day.hours)}</AppText>
      </View>
      {entries
        .filter(entry => !isBefore(period.startAt, entry.startAt))
        .map(renderEntry)}
      <PreviewLine
        time={formatTimeRange(clock, period)}
        label={t('appointments.dayPreview.draft')}
        color="gold"
      />
      {entries
        .filter(entry => isBefore(period.startAt, entry.startAt))
        .map(renderEntry)}
      {(message !== undefined || entries.length === 0) && (
        <AppText
          variant="secondary"
          color={firstConflict && 'danger'}
          aria-live="polite"
        >
          {message ?? t('appointments.dayPreview.empty')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  pending: { minHeight: 106, alignItems: 'center', justifyContent: 'center' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: 2,
    borderLeftWidth: 2,
  },
  time: { minWidth: 84 },
  label: { flex: 1 },
});
