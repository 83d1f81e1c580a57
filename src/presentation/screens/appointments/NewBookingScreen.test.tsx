import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient, buildRequest } from '../../../../test/factories/booking';
import { stubSchedule } from '../../../../test/factories/schedule';
import { Refusal } from '../../../../test/StubServer';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { NewBookingScreen } from './NewBookingScreen';

const app = setUpTestApp();

beforeEach(() => {
  stubSchedule(app.server);
  app.server.stub('post', '/requests', buildRequest());
});

async function enterNewClient(name: string) {
  app.renderScreen('NewBooking', NewBookingScreen, { date: '2027-06-07' });
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function submitBooking() {
  fireEvent.press(screen.getByLabelText('Add booking'));
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('post', '/requests')[0]?.body;
}

it('books a new client with a name only', async () => {
  await enterNewClient(' Lena Fischer ');

  expect(await submitBooking()).toMatchObject({
    client: { name: 'Lena Fischer', email: '' },
    startAt: '2027-06-07T08:00:00.000Z',
  });
});

it('requires the name of a new client', async () => {
  await enterNewClient('');

  fireEvent.press(screen.getByLabelText('Add booking'));

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

it('books an existing client by ID alone', async () => {
  app.server.stub('get', '/clients/{id}', buildClient());
  app.renderScreen('NewBooking', NewBookingScreen, { clientId: 'client-1' });
  await screen.findByText('Maya Okafor');

  const actual = await submitBooking();

  expect(actual).toHaveProperty('clientId', 'client-1');
  expect(actual).not.toHaveProperty('client');
});

it('promises no confirmation to a WhatsApp client without consent', async () => {
  app.server.stub(
    'get',
    '/clients/{id}',
    buildClient({ preferredChannel: 'whatsapp', hasWhatsappConsent: false }),
  );

  app.renderScreen('NewBooking', NewBookingScreen, { clientId: 'client-1' });

  expect(await screen.findByText(/^Nothing is sent without/)).toBeOnTheScreen();
});

it('starts with the kind of the route', async () => {
  app.renderScreen('NewBooking', NewBookingScreen, { kind: 'touchUp' });

  expect(await screen.findByLabelText('Touch-up')).toBeChecked();
});

it('turns off messaging', async () => {
  await enterNewClient('Lena Fischer');

  fireEvent.press(screen.getByLabelText('Message the client'));

  expect(await submitBooking()).toMatchObject({ notifyClient: false });
});

it('keeps the entries when the time is refused', async () => {
  const detail = 'Slot no longer available';
  app.server.stub(
    'post',
    '/requests',
    new Refusal({ status: 409, code: 'slot_unavailable', detail }),
  );
  await enterNewClient('Lena Fischer');

  fireEvent.press(screen.getByLabelText('Add booking'));

  await screen.findByText(detail);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena Fischer');
});
