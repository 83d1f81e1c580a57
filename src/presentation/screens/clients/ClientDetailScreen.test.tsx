import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildClient,
  buildRequest,
  buildRequestSummary,
} from '../../../../test/factories/booking';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { ClientDetailScreen } from './ClientDetailScreen';

const app = setUpTestApp();

async function renderClient(overrides: Partial<Schema<'Client'>> = {}) {
  app.server.stub('get', '/clients/{id}', buildClient(overrides));
  app.server.stub('get', '/requests', ({ query }) => ({
    items: query.get('clientId') === 'client-1' ? [buildRequestSummary()] : [],
    nextCursor: null,
  }));
  app.renderScreen('ClientDetail', ClientDetailScreen, {
    clientId: 'client-1',
  });
  await screen.findByText('History');
}

async function pressMenuItem(title: string) {
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByText(title));
}

it('lists the requests of the client', async () => {
  await renderClient();

  expect(
    await screen.findByText('Luna moth with a small crescent'),
  ).toBeOnTheScreen();
});

it.each([
  [{ allergyWarnings: ['Latex'] }, 'Latex'],
  [{ optedOut: true }, 'Opted out of messages'],
  [{ isSubmissionDenied: true }, 'Blocked'],
  [{ whatsappNumber: '+4915112345678' }, 'Hasn’t agreed to WhatsApp messages'],
])('warns of a client with %j', async (overrides, expected) => {
  await renderClient(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the appointment dates of a request', async () => {
  app.server.stub(
    'get',
    '/requests/{id}',
    buildRequest({ appointments: [buildAppointment()] }),
  );

  await renderClient();

  expect(await screen.findByText('Mon 7 Jun')).toBeOnTheScreen();
});

it('disables Block for a client without a contact', async () => {
  await renderClient({ email: undefined });

  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));

  expect(
    await screen.findByRole('button', { name: 'Block client' }),
  ).toBeDisabled();
});

it('copies a contact', async () => {
  await renderClient();

  fireEvent.press(screen.getByText('maya@example.com'));

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith(
    'maya@example.com',
  );
});

it('starts a booking for the client', async () => {
  await renderClient();

  fireEvent.press(screen.getByRole('button', { name: 'New booking' }));

  expect(app.navigations).toMatchObject([
    { name: 'NewBooking', params: { clientId: 'client-1' } },
  ]);
});

it('allows submissions again without a confirmation', async () => {
  app.server.stub('patch', '/clients/{id}', buildClient());
  await renderClient({ isSubmissionDenied: true });

  await pressMenuItem('Unblock client');

  await screen.findByText('Maya Okafor unblocked');
  expect(app.server.listCalls('patch', '/clients/{id}')[0]?.body).toEqual({
    isSubmissionDenied: false,
  });
});

it.each([
  [{ requestCount: 0 }, /^Their contact details and your notes/],
  [{ requestCount: 3 }, /^Their 3 requests go too/],
  [{ isSubmissionDenied: true }, /no longer be blocked/],
])(
  'says what deleting a client with %j removes',
  async (overrides, expected) => {
    await renderClient(overrides);

    await pressMenuItem('Delete client');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
