import type { Schema } from '../../src/domain/schema';
import type { StubServer } from '../StubServer';

/** Monday to Saturday, 10:00-18:00. */
export function buildAvailability(
  overrides: Partial<Schema<'Availability'>> = {},
): Schema<'Availability'> {
  return {
    rules: [1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      startMin: 600,
      endMin: 1080,
    })),
    granularityMin: 60,
    minNoticeDays: 2,
    horizonDays: 90,
    bufferMin: 0,
    dateOverrides: [],
    ...overrides,
  };
}

/** All of Monday 7 June 2027 in Berlin. */
export function buildBlock(
  overrides: Partial<Schema<'Block'>> = {},
): Schema<'Block'> {
  return {
    id: 'block-1',
    startAt: '2027-06-06T22:00:00Z',
    endAt: '2027-06-07T22:00:00Z',
    note: '',
    overlappingAppointmentCount: 0,
    ...overrides,
  };
}

interface ScheduleData {
  appointments?: Schema<'Appointment'>[];
  blocks?: Schema<'Block'>[];
}

/** Stubs the three reads of the calendar, with the same items for every range. */
export function stubSchedule(
  server: StubServer,
  { appointments = [], blocks = [] }: ScheduleData = {},
): void {
  server.stub('get', '/availability', buildAvailability());
  server.stub('get', '/appointments', { items: appointments });
  server.stub('get', '/blocks', { items: blocks });
}
