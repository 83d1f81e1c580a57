import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildBilling,
  buildRequest,
  buildSlotOffer,
} from '../../../../test/factories/booking';
import { stubSchedule } from '../../../../test/factories/schedule';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { SetAppointmentScreen } from './SetAppointmentScreen';

const app = setUpTestApp();

function renderEditor(overrides: Partial<Schema<'BookingRequest'>>) {
  stubSchedule(app.server);
  app.server.stub('get', '/requests/{id}', buildRequest(overrides));
  app.renderScreen('SetAppointment', SetAppointmentScreen, {
    requestId: 'request-1',
  });
}

it('confirms with the start and pricing that were offered', async () => {
  const path = '/requests/{id}/status-changes';
  const pricing = { priceMinor: 42000, depositMinor: 10000 };
  app.server.stub('post', path, buildRequest({ status: 'confirmed' }));
  renderEditor({ openOffer: buildSlotOffer(), billing: buildBilling(pricing) });

  fireEvent.press(await screen.findByLabelText('Confirm booking'));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('post', path)).toMatchObject([
    { body: { to: 'confirmed', startAt: '2027-06-07T08:00:00Z', pricing } },
  ]);
});

it('adds an appointment of the chosen kind to a confirmed request', async () => {
  const path = '/requests/{id}/appointments';
  app.server.stub('post', path, buildAppointment());
  renderEditor({
    allowedActions: ['addAppointment', 'sendMessage'],
    appointments: [buildAppointment()],
  });
  fireEvent.press(await screen.findByLabelText('Touch-up'));

  fireEvent.press(screen.getByLabelText('Add sitting'));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('post', path)).toMatchObject([
    { body: { kind: 'touchUp', startAt: '2027-06-08T08:00:00.000Z' } },
  ]);
});

it('offers no message to an unreachable client', async () => {
  renderEditor({ allowedActions: ['confirm'] });

  await screen.findByText(/no way to message this client/);

  expect(screen.queryByLabelText('Message the client')).toBeNull();
});
