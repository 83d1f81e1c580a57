import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  moveOpeningTime,
  type OpeningHours,
} from '../../../domain/openingHours';
import { MINUTES_PER_DAY } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { TIME_STEP_MIN, TimeSheet } from '../common/TimeSheet';
import { Touchable } from '../common/Touchable';

interface TimeButtonProps {
  title: string;
  value: number;
  min?: number;
  max?: number;
  onSelect(minuteOfDay: number): void;
}

function TimeButton(sheetProps: TimeButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const timeText = useWallClock().formatMinuteOfDay(sheetProps.value);
  return (
    <>
      <Touchable
        aria-label={`${sheetProps.title}, ${timeText}`}
        onPress={() => setIsOpen(true)}
        style={styles.timeTarget}
      >
        <View style={styles.timeBox}>
          <AppText variant="label" style={styles.timeText}>
            {timeText}
          </AppText>
        </View>
      </Touchable>
      {isOpen && <TimeSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Names the day in full, for sheet titles and screen readers. */
  dayName: string;
  /** Undefined on a day off. */
  hours?: OpeningHours;
  accessory: ReactNode;
  onChange(hours: OpeningHours): void;
}

export function HoursRow({
  title,
  subtitle,
  dayName,
  hours,
  accessory,
  onChange,
}: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <View style={styles.hours}>
        {hours ? (
          <>
            <TimeButton
              title={t('availability.hours.opens', { day: dayName })}
              value={hours.startMin}
              onSelect={startMin => onChange(moveOpeningTime(hours, startMin))}
            />
            <AppText color="textSecondary">
              {t('availability.hours.to')}
            </AppText>
            <TimeButton
              title={t('availability.hours.closes', { day: dayName })}
              value={hours.endMin}
              min={hours.startMin + TIME_STEP_MIN}
              max={MINUTES_PER_DAY}
              onSelect={endMin =>
                onChange({ startMin: hours.startMin, endMin })
              }
            />
          </>
        ) : (
          <AppText color="textSecondary">{t('availability.hours.off')}</AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  day: { minWidth: 40 },
  hours: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  timeTarget: {
    flex: 1,
    maxWidth: 88,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  timeBox: {
    minHeight: 38,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  timeText: { textAlign: 'center' },
});
