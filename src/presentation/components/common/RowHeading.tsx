import { StyleSheet, View } from 'react-native';
import { useTimeDerivedValue } from '../../hooks/useTimeDerivedValue';
import { formatAge } from '../../i18n/timeText';
import { useWallClock } from '../../providers/profile';
import { typography } from '../../theme';
import { AppText } from './AppText';
import { UnreadDot } from './UnreadDot';

interface Props {
  title: string;
  titleLineCount?: number;
  timestamp: string;
  isUnread: boolean;
}

/** The first line of a list row. Its age keeps counting although the row is memoised. */
export function RowHeading({
  title,
  titleLineCount = 1,
  timestamp,
  isUnread,
}: Props) {
  const clock = useWallClock();
  const age = useTimeDerivedValue(() => formatAge(clock, timestamp));
  return (
    <View style={styles.row}>
      <AppText
        variant="bodyStrong"
        numberOfLines={titleLineCount}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.row, styles.age]}>
        <AppText variant="secondary">{age}</AppText>
        {isUnread && <UnreadDot />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  title: { flex: 1, minWidth: 0 },
  age: { minHeight: typography.bodyStrong.lineHeight, alignItems: 'center' },
});
