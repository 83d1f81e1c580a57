import { StyleSheet, View } from 'react-native';
import { clipToDay, type Period } from '../../../domain/daySchedule';
import type { LocalDate } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useProfile, useWallClock } from '../../providers/profile';
import { AppText } from '../common/AppText';

interface Props {
  period: Period;
  date: LocalDate;
  isMuted?: boolean;
}

/** The start above the end of the part of `period` that falls on `date`. */
export function TimeColumn({ period, date, isMuted = false }: Props) {
  const clock = useWallClock();
  const { clockFormat } = useProfile();
  const { startAt, endAt, isWholeDay } = clipToDay(clock, period, date);
  const color = isMuted ? 'textSecondary' : 'text';

  return (
    <View style={styles[clockFormat]}>
      {isWholeDay ? (
        <AppText variant="label" color={color}>
          {t('calendar.block.allDay')}
        </AppText>
      ) : (
        <>
          <AppText
            variant={clockFormat === 'h12' ? 'label' : 'bodyStrong'}
            color={color}
          >
            {clock.formatTime(startAt)}
          </AppText>
          <AppText variant="secondary">{clock.formatTime(endAt)}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  h24: { minWidth: 44, alignItems: 'center' },
  h12: { minWidth: 62, alignItems: 'center' },
});
