import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildRequest,
} from '../../../../test/factories/booking';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { AppointmentSection } from './AppointmentSection';

const app = setUpTestApp();
const MENU_LABEL = 'More for this appointment';

const series = [1, 2, 3, 4, 5, 6].map(ordinal =>
  buildAppointment({
    id: `appointment-${ordinal}`,
    ordinal,
    plannedAppointmentCount: 6,
    status: ordinal < 4 ? 'completed' : 'scheduled',
  }),
);

function renderSection(
  appointments: Schema<'Appointment'>[],
  appointmentId?: string,
) {
  const request = buildRequest({
    status: 'confirmed',
    allowedActions: ['addAppointment'],
    appointments,
  });
  app.renderScreen('RequestDetail', () => (
    <AppointmentSection request={request} appointmentId={appointmentId} />
  ));
}

async function listOrdinalTexts() {
  const elements = await screen.findAllByText(/^Sitting \d/);
  return elements.map(element => element.props.children);
}

it('opens a long series on the next appointment and its neighbours', async () => {
  renderSection(series);

  expect(await listOrdinalTexts()).toEqual([
    'Sitting 3 of 6 · 2 h',
    'Sitting 4 of 6 · 2 h',
    'Sitting 5 of 6 · 2 h',
  ]);
});

it('acts on the appointment that was pressed in the calendar', async () => {
  renderSection(series, 'appointment-6');

  fireEvent.press(await screen.findByLabelText('Reschedule'));

  expect(app.navigations).toMatchObject([
    { params: { appointment: { id: 'appointment-6' } } },
  ]);
});

it('shows the whole series on demand', async () => {
  renderSection(series);

  fireEvent.press(await screen.findByLabelText('Show all 6'));

  expect(await listOrdinalTexts()).toHaveLength(6);
});

it('omits an action that the server does not allow', async () => {
  renderSection([
    buildAppointment({ allowedActions: ['reschedule', 'cancel'] }),
  ]);

  fireEvent.press(await screen.findByLabelText(MENU_LABEL));

  await screen.findByText('Cancel appointment');
  expect(screen.queryByText('Offer new dates')).toBeNull();
});

it('marks a no-show after confirmation', async () => {
  const path = '/appointments/{id}/status-changes';
  app.server.stub('post', path, buildAppointment());
  renderSection([
    buildAppointment({ allowedActions: ['complete', 'markNoShow'] }),
  ]);
  fireEvent.press(await screen.findByLabelText(MENU_LABEL));
  fireEvent.press(await screen.findByText('Mark as no-show'));

  fireEvent.press(await screen.findByLabelText('Mark no-show'));

  await screen.findByText('Marked as a no-show');
  expect(app.server.listCalls('post', path)).toMatchObject([
    { body: { to: 'cancelled', isNoShow: true } },
  ]);
});

it('opens the signed consent record', async () => {
  renderSection([
    buildAppointment({ consentState: 'signed', consentRecordId: 'record-1' }),
  ]);

  fireEvent.press(await screen.findByText('Consent form'));

  expect(app.navigations).toMatchObject([
    { name: 'ConsentRecord', params: { recordId: 'record-1' } },
  ]);
});

it('sets a further time directly when no offer can be sent', async () => {
  renderSection([buildAppointment()]);

  fireEvent.press(await screen.findByLabelText('Add a sitting'));

  expect(app.navigations).toMatchObject([{ name: 'SetAppointment' }]);
});
