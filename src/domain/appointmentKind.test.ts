import { buildAppointment, buildRequest } from '../../test/factories/booking';
import { suggestAppointmentKind } from './appointmentKind';

it.each([
  ['completed', 'tattoo', 1, 'touchUp'],
  ['completed', 'tattoo', 2, 'tattoo'],
  ['scheduled', 'tattoo', 1, 'tattoo'],
  ['completed', 'consultation', 1, 'tattoo'],
] as const)(
  'after a %s %s of %i planned, suggests %s',
  (status, kind, plannedAppointmentCount, expected) => {
    const request = buildRequest({
      appointments: [buildAppointment({ status, kind })],
      plannedAppointmentCount,
    });

    expect(suggestAppointmentKind(request)).toBe(expected);
  },
);
