import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet, View } from 'react-native';
import { toBlockPeriodValues } from '../../../domain/blockPeriod';
import type { Schema } from '../../../domain/schema';
import type { LocalDate, WallClock } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { describeBlock } from '../../i18n/appointmentText';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TimeColumn } from './TimeColumn';

interface Props {
  block: Schema<'Block'>;
  date: LocalDate;
}

/** Returns both ends of a block that spans several dates. */
function formatSpan(
  clock: WallClock,
  block: Schema<'Block'>,
): string | undefined {
  const { isAllDay, startAt, endAt } = toBlockPeriodValues(clock, block);
  if (clock.getDate(startAt) === clock.getDate(endAt)) {
    return undefined;
  }
  const formatBound = (instant: string) =>
    isAllDay ? clock.formatDate(instant) : clock.formatDateTime(instant);
  return t('calendar.block.span', {
    start: formatBound(startAt),
    end: formatBound(endAt),
  });
}

export function BlockRow({ block, date }: Props) {
  const navigation = useNavigation();
  const spanText = formatSpan(useWallClock(), block);

  return (
    <Card
      variant="dashed"
      onPress={() => navigation.navigate('BlockEditor', { date, block })}
      style={styles.row}
    >
      <TimeColumn period={block} date={date} isMuted />
      <Icon glyph={Ban} color="textSecondary" size={18} />
      <View style={styles.text}>
        <AppText color="textSecondary" numberOfLines={2}>
          {describeBlock(block)}
        </AppText>
        {spanText ? <AppText variant="secondary">{spanText}</AppText> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
