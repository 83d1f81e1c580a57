import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { StyleSheet, View } from 'react-native';
import type { DaySchedule } from '../../../domain/daySchedule';
import { t } from '../../i18n';
import { describeDay } from '../../i18n/appointmentText';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { ScheduleEntryRow } from './ScheduleEntryRow';

export function DayDetails({ day }: { day: DaySchedule }) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const { date, entries } = day;

  return (
    <View style={styles.details}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {clock.formatPattern(date, 'dddd D')}
        </AppText>
        <AppText variant="secondary">{describeDay(clock, day)}</AppText>
      </View>
      {entries.map(entry => (
        <ScheduleEntryRow key={entry.id} entry={entry} date={date} />
      ))}
      {entries.length === 0 && (
        <>
          <Card variant="dashed" style={styles.empty}>
            <AppText color="textSecondary">{t('calendar.day.empty')}</AppText>
          </Card>
          <Columns>
            <Button
              label={t('calendar.block.add')}
              icon={Ban}
              variant="secondary"
              isCompact
              needsConnection
              onPress={() => navigation.navigate('BlockEditor', { date })}
            />
            <Button
              label={t('appointments.newBooking.title')}
              icon={CalendarPlus}
              variant="secondary"
              isCompact
              needsConnection
              onPress={() => navigation.navigate('NewBooking', { date })}
            />
          </Columns>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  empty: { alignItems: 'center', paddingVertical: spacing.xl },
});
