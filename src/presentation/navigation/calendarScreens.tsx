import type { Schema } from '../../domain/schema';
import type { LocalDate } from '../../domain/WallClock';
import { CancelAppointmentScreen } from '../screens/appointments/CancelAppointmentScreen';
import { NewBookingScreen } from '../screens/appointments/NewBookingScreen';
import { RescheduleScreen } from '../screens/appointments/RescheduleScreen';
import { SetAppointmentScreen } from '../screens/appointments/SetAppointmentScreen';
import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { BlockEditorScreen } from '../screens/calendar/BlockEditorScreen';
import { CalendarFeedScreen } from '../screens/calendar/CalendarFeedScreen';
import { Stack } from './routes';

type AppointmentParams = {
  appointment: Schema<'Appointment'>;
  isClientReachable: boolean;
};

export type CalendarRoutes = {
  Availability: undefined;
  /** Edits `block`, or without it adds a block on `date`. */
  BlockEditor: { date: LocalDate; block?: Schema<'Block'> };
  CalendarFeed: undefined;
  CancelAppointment: AppointmentParams;
  NewBooking: {
    clientId?: string;
    date?: LocalDate;
    kind?: Schema<'AppointmentKind'>;
    isWalkIn?: boolean;
  };
  Reschedule: AppointmentParams;
  /** Confirms an open request, or adds an appointment to a confirmed one. */
  SetAppointment: { requestId: string; kind?: Schema<'AppointmentKind'> };
};

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen name="Availability" component={AvailabilityScreen} />
    <Stack.Screen name="BlockEditor" component={BlockEditorScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen
      name="CancelAppointment"
      component={CancelAppointmentScreen}
    />
    <Stack.Screen name="NewBooking" component={NewBookingScreen} />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
    <Stack.Screen name="SetAppointment" component={SetAppointmentScreen} />
  </Stack.Group>
);
