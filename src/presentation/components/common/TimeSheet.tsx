import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { MINUTES_PER_DAY } from '../../../domain/WallClock';
import { useWallClock } from '../../providers/profile';
import { spacing } from '../../theme';
import { Grid, GridCell } from './GridCell';
import { Sheet } from './Sheet';

export const TIME_STEP_MIN = 15;

/** The distance kept above the selected time, so that the hours before it show. */
const SELECTED_TIME_OFFSET = 156;

const MINUTES_OF_DAY = Array.from(
  { length: MINUTES_PER_DAY / TIME_STEP_MIN + 1 },
  (_, index) => index * TIME_STEP_MIN,
);

interface Props {
  title: string;
  /** Minutes after midnight, as are `min` and `max`. */
  value: number;
  min?: number;
  max?: number;
  onSelect(minuteOfDay: number): void;
  onClose(): void;
}

export function TimeSheet({
  title,
  value,
  min = 0,
  max = MINUTES_PER_DAY - TIME_STEP_MIN,
  onSelect,
  onClose,
}: Props) {
  const clock = useWallClock();
  const scrollRef = useRef<ScrollView>(null);
  const nearestStep = value - (value % TIME_STEP_MIN);

  const scrollToCell = (event: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, event.nativeEvent.layout.y - SELECTED_TIME_OFFSET),
      animated: false,
    });

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {close => (
        <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
          <Grid>
            {MINUTES_OF_DAY.filter(
              minute => minute >= min && minute <= max,
            ).map(minute => (
              <GridCell
                key={minute}
                role="radio"
                label={clock.formatMinuteOfDay(minute)}
                isSelected={minute === value}
                onLayout={minute === nearestStep ? scrollToCell : undefined}
                onPress={() => {
                  onSelect(minute);
                  close();
                }}
              />
            ))}
          </Grid>
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
});
