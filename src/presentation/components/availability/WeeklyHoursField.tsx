import { useField } from 'formik';
import Copy from 'lucide-react-native/icons/copy';
import moment from 'moment-timezone';
import { useState } from 'react';
import { View } from 'react-native';
import {
  copyHours,
  DEFAULT_OPENING_HOURS,
  type OpeningHours,
} from '../../../domain/openingHours';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { Toggle } from '../common/Toggle';
import { HoursRow } from './HoursRow';

type Rule = Schema<'AvailabilityRule'>;

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function findRule(rules: Rule[], weekday?: number): Rule | undefined {
  return rules.find(rule => rule.weekday === weekday);
}

/** Edits `rules` in the surrounding form. */
export function WeeklyHoursField() {
  const clock = useWallClock();
  const [{ value: rules }, { initialValue: savedRules = [] }, { setValue }] =
    useField<Rule[]>('rules');
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const editedRule = findRule(rules, editedWeekday);
  const canApplyToAll =
    editedRule &&
    rules.some(
      rule =>
        rule.startMin !== editedRule.startMin ||
        rule.endMin !== editedRule.endMin,
    );

  function setHours(weekday: number, hours?: OpeningHours) {
    const nextRules = rules.filter(rule => rule.weekday !== weekday);
    if (hours) {
      nextRules.push({ weekday, ...copyHours(hours) });
    }
    setValue(nextRules.sort((first, second) => first.weekday - second.weekday));
  }

  function setIsOpen(weekday: number, isOpen: boolean) {
    const hours =
      findRule(savedRules, weekday) ?? rules[0] ?? DEFAULT_OPENING_HOURS;
    setHours(weekday, isOpen ? hours : undefined);
  }

  return (
    <View>
      <ListGroup>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <HoursRow
            key={weekday}
            title={moment.weekdaysShort(weekday)}
            dayName={moment.weekdays(weekday)}
            hours={findRule(rules, weekday)}
            onChange={hours => {
              setHours(weekday, hours);
              setEditedWeekday(weekday);
            }}
            accessory={
              <Toggle
                label={moment.weekdays(weekday)}
                value={findRule(rules, weekday) !== undefined}
                onChange={isOpen => setIsOpen(weekday, isOpen)}
              />
            }
          />
        ))}
      </ListGroup>
      {canApplyToAll && (
        <Button
          label={t('availability.hours.applyToAll', {
            start: clock.formatMinuteOfDay(editedRule.startMin),
            end: clock.formatMinuteOfDay(editedRule.endMin),
          })}
          icon={Copy}
          variant="link"
          isCompact
          onPress={() =>
            setValue(rules.map(rule => ({ ...rule, ...copyHours(editedRule) })))
          }
        />
      )}
    </View>
  );
}
