import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../test/factories/booking';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { CancelAppointmentScreen } from './CancelAppointmentScreen';

const app = setUpTestApp();
const STATUS_PATH = '/appointments/{id}/status-changes';
const DEFAULT_MESSAGE = 'Hi Maya, your appointment is cancelled.';

beforeEach(() => {
  app.server.stub('get', '/status-message-templates', {
    decline: '',
    cancellation: '',
    appointmentCancellation: DEFAULT_MESSAGE,
  });
  app.server.stub(
    'post',
    STATUS_PATH,
    buildAppointment({ status: 'cancelled' }),
  );
  app.renderScreen('CancelAppointment', CancelAppointmentScreen, {
    appointment: buildAppointment(),
    isClientReachable: true,
  });
});

async function submitCancellation() {
  fireEvent.press(screen.getByLabelText('Cancel appointment'));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', STATUS_PATH)[0]?.body;
}

it('sends the edited message', async () => {
  fireEvent.changeText(
    await screen.findByDisplayValue(DEFAULT_MESSAGE),
    'Sorry, I’m ill.',
  );

  expect(await submitCancellation()).toEqual({
    to: 'cancelled',
    notifyClient: true,
    message: 'Sorry, I’m ill.',
  });
});

it('cancels without a message', async () => {
  fireEvent.press(await screen.findByRole('switch'));

  expect(await submitCancellation()).toEqual({
    to: 'cancelled',
    notifyClient: false,
  });
});
