import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  DEFAULT_OPENING_HOURS,
  findOpeningHours,
  type OpeningHours,
} from '../../../domain/openingHours';
import type { Schema } from '../../../domain/schema';
import type { LocalDate } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { DateSheet } from '../common/DateSheet';
import { FieldFrame } from '../common/FieldFrame';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { HoursRow } from './HoursRow';

/** Edits `dateOverrides` in the surrounding form. */
export function DateOverridesField() {
  const clock = useWallClock();
  const { values, setValues } = useFormikContext<Schema<'Availability'>>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setHours(date: LocalDate, hours?: OpeningHours) {
    const dateOverrides = values.dateOverrides.filter(
      override => override.date !== date,
    );
    if (hours) {
      dateOverrides.push({ date, ...hours });
    }
    dateOverrides.sort((first, second) =>
      first.date.localeCompare(second.date),
    );
    setValues({ ...values, dateOverrides });
  }

  return (
    <FieldFrame
      label={t('availability.overrides.title')}
      hint={t('availability.overrides.hint')}
    >
      <ListGroup>
        {values.dateOverrides.map(({ date, ...hours }) => (
          <HoursRow
            key={date}
            title={clock.formatPattern(date, 'ddd')}
            subtitle={clock.formatPattern(date, 'D MMM')}
            dayName={clock.formatDate(date)}
            hours={hours}
            onChange={nextHours => setHours(date, nextHours)}
            accessory={
              <IconButton
                icon={X}
                label={t('availability.overrides.remove', {
                  date: clock.formatDate(date),
                })}
                variant="plain"
                onPress={() => setHours(date, undefined)}
              />
            }
          />
        ))}
        <ListRow
          title={t('availability.overrides.add')}
          icon={Plus}
          accessory={null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <DateSheet
          title={t('availability.overrides.title')}
          value={clock.getToday()}
          min={clock.getToday()}
          onSelect={date =>
            setHours(
              date,
              findOpeningHours(values, date) ?? DEFAULT_OPENING_HOURS,
            )
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
