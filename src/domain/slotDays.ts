import type { Schema } from './schema';
import { type LocalDate, MINUTES_PER_DAY, type WallClock } from './WallClock';

export interface SlotDay {
  date: LocalDate;
  /** The half-open interval of the day, in epoch milliseconds. */
  startMs: number;
  endMs: number;
  slots: Schema<'Slot'>[];
}

/** Where the appointments of a day lie relative to its free slots. */
export type DayOccupancy =
  | { kind: 'free' }
  | { kind: 'bookedUntil' | 'bookedFrom'; instant: number }
  | { kind: 'booked'; count: number };

/** Groups ascending `slots` by local date, with one zone conversion a day instead of one a slot. */
export function groupSlotsByDay(
  slots: Schema<'Slot'>[],
  clock: WallClock,
): SlotDay[] {
  const days: SlotDay[] = [];
  let day: SlotDay | undefined;
  for (const slot of slots) {
    const slotStartMs = Date.parse(slot.startAt);
    if (!day || slotStartMs >= day.endMs) {
      const date = clock.getDate(slotStartMs);
      day = {
        date,
        startMs: Date.parse(clock.getInstant(date, 0)),
        endMs: Date.parse(clock.getInstant(date, MINUTES_PER_DAY)),
        slots: [],
      };
      days.push(day);
    }
    day.slots.push(slot);
  }
  return days;
}

export function getDayOccupancy(
  day: SlotDay,
  appointments: Schema<'Appointment'>[],
): DayOccupancy {
  const overlapping = appointments.filter(
    ({ startAt, endAt }) =>
      Date.parse(startAt) < day.endMs && Date.parse(endAt) > day.startMs,
  );
  if (overlapping.length === 0) {
    return { kind: 'free' };
  }
  const lastEndMs = Math.max(
    ...overlapping.map(({ endAt }) => Date.parse(endAt)),
  );
  if (day.slots.every(slot => Date.parse(slot.startAt) >= lastEndMs)) {
    return { kind: 'bookedUntil', instant: lastEndMs };
  }
  const firstStartMs = Math.min(
    ...overlapping.map(({ startAt }) => Date.parse(startAt)),
  );
  if (day.slots.every(slot => Date.parse(slot.endAt) <= firstStartMs)) {
    return { kind: 'bookedFrom', instant: firstStartMs };
  }
  return { kind: 'booked', count: overlapping.length };
}
