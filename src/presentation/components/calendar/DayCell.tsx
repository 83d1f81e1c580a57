import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { type ColorName, colors, radii } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** `disabled` marks a blocked day, which stays pressable. `inactive` marks a past day or a day off. */
export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

interface Props {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

function getTextColor(marking: DayMarking): ColorName {
  if (marking.selected) {
    return 'textOnGold';
  }
  if (marking.today) {
    return 'gold';
  }
  return marking.inactive || marking.disabled ? 'textSecondary' : 'text';
}

export function DayCell({ date, marking = {}, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={marking.accessibilityLabel}
      aria-checked={marking.selected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          marking.disabled && styles.blocked,
          marking.today && styles.today,
          marking.selected && styles.selected,
        ]}
      >
        <AppText
          variant={marking.selected ? 'bodyStrong' : 'body'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={1.3}
          style={marking.disabled && styles.blockedText}
        >
          {date?.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {marking.dots?.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: 48, alignSelf: 'stretch', alignItems: 'center', gap: 2 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  blocked: { backgroundColor: colors.raised },
  blockedText: { textDecorationLine: 'line-through' },
  today: { borderColor: colors.gold },
  selected: { backgroundColor: colors.gold },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.round },
});
