import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import {
  type DayOccupancy,
  getDayOccupancy,
  type SlotDay,
} from '../../../domain/slotDays';
import type { WallClock } from '../../../domain/WallClock';
import type { SlotSelection } from '../../hooks/useSlotSelection';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Grid, GridCell } from '../common/GridCell';

interface Props extends SlotSelection {
  day: SlotDay;
  /** Undefined while loading, which omits the caption. */
  appointments: Schema<'Appointment'>[] | undefined;
}

function formatOccupancy(occupancy: DayOccupancy, clock: WallClock): string {
  switch (occupancy.kind) {
    case 'free':
      return t('requests.offer.day.free');
    case 'booked':
      return t('requests.offer.day.booked', { count: occupancy.count });
    default:
      return t(`requests.offer.day.${occupancy.kind}`, {
        time: clock.formatTime(occupancy.instant),
      });
  }
}

export const SlotDayCard = memo(
  ({ day, appointments, selectedStarts, toggleStart }: Props) => {
    const clock = useWallClock();
    const dateText = clock.formatDate(day.date);
    const occupancy = useMemo(
      () => appointments && getDayOccupancy(day, appointments),
      [day, appointments],
    );

    function renderSlot({ startAt, isInOpenOffer }: Schema<'Slot'>) {
      const timeText = clock.formatTime(Date.parse(startAt));
      const dateTimeText = `${dateText}, ${timeText}`;
      const isSelected = selectedStarts.includes(startAt);
      return (
        <GridCell
          key={startAt}
          role="checkbox"
          label={timeText}
          accessibilityLabel={
            isInOpenOffer
              ? t('requests.offer.inOpenOfferLabel', { time: dateTimeText })
              : dateTimeText
          }
          isSelected={isSelected}
          onPress={() => toggleStart(startAt)}
        >
          {isInOpenOffer && (
            <AppText
              variant="caption"
              color={isSelected ? 'textOnGold' : 'gold'}
            >
              {t('requests.offer.inOpenOffer')}
            </AppText>
          )}
        </GridCell>
      );
    }

    return (
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="bodyStrong">
            {dateText}
          </AppText>
          {occupancy && (
            <AppText variant="secondary">
              {formatOccupancy(occupancy, clock)}
            </AppText>
          )}
        </View>
        <Grid>{day.slots.map(renderSlot)}</Grid>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
