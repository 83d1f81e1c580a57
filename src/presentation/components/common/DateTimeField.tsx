import type { LocalDate } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { Columns } from './Columns';
import { DateField } from './DateField';
import { FieldFrame } from './FieldFrame';
import { PickerField } from './PickerField';
import { TimeSheet } from './TimeSheet';

interface Props {
  /** An RFC 3339 instant. */
  value: string;
  onChange(instant: string): void;
  dateLabel?: string;
  timeLabel?: string;
  minDate?: LocalDate;
  error?: string;
}

/** Picks an instant as a date and a time on the artist's wall clock. */
export function DateTimeField({
  value,
  onChange,
  dateLabel = t('common.time.date'),
  timeLabel = t('common.time.start'),
  minDate,
  error,
}: Props) {
  const clock = useWallClock();
  const date = clock.getDate(value);
  const minuteOfDay = clock.getMinuteOfDay(value);

  return (
    <FieldFrame error={error}>
      <Columns weights={[3, 2]}>
        <DateField
          label={dateLabel}
          value={date}
          min={minDate}
          onChange={nextDate =>
            onChange(clock.getInstant(nextDate, minuteOfDay))
          }
        />
        <PickerField
          label={timeLabel}
          valueText={clock.formatTime(value)}
          renderSheet={onClose => (
            <TimeSheet
              title={timeLabel}
              value={minuteOfDay}
              onSelect={nextMinute =>
                onChange(clock.getInstant(date, nextMinute))
              }
              onClose={onClose}
            />
          )}
        />
      </Columns>
    </FieldFrame>
  );
}
