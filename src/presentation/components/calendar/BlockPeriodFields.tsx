import { useFormikContext } from 'formik';
import {
  type BlockPeriodValues,
  createAllDayValues,
} from '../../../domain/blockPeriod';
import { addMinutes, getDurationMin } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { Columns } from '../common/Columns';
import { DateField } from '../common/DateField';
import { DateTimeField } from '../common/DateTimeField';
import { ListGroup } from '../common/ListGroup';
import { ToggleRow } from '../common/ToggleRow';

/** Edits `BlockPeriodValues` in the surrounding form. */
export function BlockPeriodFields() {
  const clock = useWallClock();
  const { values, errors, setValues } = useFormikContext<BlockPeriodValues>();
  const updateValues = (changes: Partial<BlockPeriodValues>) =>
    setValues({ ...values, ...changes });
  const firstDate = clock.getDate(values.startAt);
  const lastDate = clock.getDate(values.endAt);
  const durationMin = getDurationMin(values.startAt, values.endAt);

  return (
    <>
      <ListGroup>
        <ToggleRow
          title={t('calendar.block.allDay')}
          value={values.isAllDay}
          onChange={isAllDay => updateValues({ isAllDay })}
        />
      </ListGroup>
      {values.isAllDay ? (
        <Columns>
          <DateField
            label={t('calendar.block.firstDay')}
            value={firstDate}
            error={errors.startAt}
            onChange={date =>
              updateValues(
                createAllDayValues(
                  clock,
                  date,
                  lastDate === firstDate ? date : lastDate,
                ),
              )
            }
          />
          <DateField
            label={t('calendar.block.lastDay')}
            value={lastDate}
            min={firstDate}
            error={errors.endAt}
            onChange={date =>
              updateValues(createAllDayValues(clock, firstDate, date))
            }
          />
        </Columns>
      ) : (
        <>
          <DateTimeField
            dateLabel={t('calendar.block.from')}
            value={values.startAt}
            error={errors.startAt}
            onChange={startAt =>
              updateValues({
                startAt,
                endAt:
                  durationMin > 0
                    ? addMinutes(startAt, durationMin)
                    : values.endAt,
              })
            }
          />
          <DateTimeField
            dateLabel={t('calendar.block.until')}
            timeLabel={t('calendar.block.end')}
            value={values.endAt}
            minDate={firstDate}
            error={errors.endAt}
            onChange={endAt => updateValues({ endAt })}
          />
        </>
      )}
    </>
  );
}
