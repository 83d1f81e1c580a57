import type { LocalDate } from '../../domain/WallClock';
import { Stack } from './routes';

export type CalendarRoutes = {
  Availability: undefined;
  CalendarFeed: undefined;
  NewBooking: { clientId?: string; date?: LocalDate };
  /** Confirms an open request, or adds an appointment to a confirmed one. */
  SetAppointment: { requestId: string };
};

export const calendarScreens = <Stack.Group>{null}</Stack.Group>;
