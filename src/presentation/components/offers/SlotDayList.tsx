import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { groupSlotsByDay, type SlotDay } from '../../../domain/slotDays';
import { addDays, MINUTES_PER_DAY } from '../../../domain/WallClock';
import {
  MAX_OFFERED_SLOT_COUNT,
  type SlotSelection,
} from '../../hooks/useSlotSelection';
import { t } from '../../i18n';
import { useApi } from '../../providers/dependencies';
import { useWallClock } from '../../providers/profile';
import { getAppointmentsQueryOptions } from '../../queries/appointments';
import { spacing } from '../../theme';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { NoSlotsState } from './NoSlotsState';
import { SlotDayCard } from './SlotDayCard';

const MAX_HORIZON_DAYS = 365;

interface Props {
  slotsQuery: UseQueryResult<Schema<'Slot'>[]>;
  durationMin: number;
  selection: SlotSelection;
}

function useHorizonAppointments(): Schema<'Appointment'>[] | undefined {
  const clock = useWallClock();
  const today = clock.getToday();
  return useQuery({
    ...getAppointmentsQueryOptions(useApi(), {
      from: clock.getInstant(today, 0),
      to: clock.getInstant(addDays(today, MAX_HORIZON_DAYS), MINUTES_PER_DAY),
    }),
    gcTime: 0,
    meta: { persistence: 'never' },
  }).data;
}

function renderScrollContent(scrollProps: ScrollViewProps) {
  return <ScrollContent {...scrollProps} />;
}

/** The free slots by day, under the form fields in `children`. A failed submit scrolls back to those. */
export function SlotDayList({
  slotsQuery,
  durationMin,
  selection,
  children,
}: PropsWithChildren<Props>) {
  const clock = useWallClock();
  const listRef = useRef<FlatList<SlotDay>>(null);
  const appointments = useHorizonAppointments();
  const slots = slotsQuery.data;
  const days = useMemo(
    () => groupSlotsByDay(slots ?? [], clock),
    [slots, clock],
  );

  const { isValid, isSubmitting, submitCount } = useFormikContext();
  const revealFieldErrors = useEffectEvent(() => {
    if (!isValid) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  });
  useEffect(() => revealFieldErrors(), [isSubmitting, submitCount]);

  return (
    <FlatList
      ref={listRef}
      data={days}
      keyExtractor={day => day.date}
      renderItem={({ item }) => (
        <SlotDayCard day={item} appointments={appointments} {...selection} />
      )}
      renderScrollComponent={renderScrollContent}
      initialNumToRender={5}
      windowSize={5}
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          {children}
          <Section
            title={t('requests.offer.slots', { max: MAX_OFFERED_SLOT_COUNT })}
          />
        </>
      }
      ListHeaderComponentStyle={styles.fields}
      ListEmptyComponent={
        slots ? (
          <NoSlotsState durationMin={durationMin} />
        ) : (
          <View style={styles.fullWidth}>
            <QueryFallback query={slotsQuery} shape="cards" />
          </View>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  fullWidth: { marginHorizontal: -spacing.gutter },
  fields: { gap: spacing.md },
});
