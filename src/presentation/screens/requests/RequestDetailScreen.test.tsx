import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAppointment,
  buildBilling,
  buildClient,
  buildRequest,
  buildSlotOffer,
} from '../../../../test/factories/booking';
import { buildAnswer } from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { useConnectivityStore } from '../../store/connectivityStore';
import { RequestDetailScreen } from './RequestDetailScreen';

const STATUS_CHANGES_PATH = '/requests/{id}/status-changes';

const app = setUpTestApp();

function renderDetail(overrides: Partial<Schema<'BookingRequest'>> = {}) {
  app.server.stub('get', '/requests/{id}', buildRequest(overrides));
  app.renderScreen('RequestDetail', RequestDetailScreen, {
    requestId: 'request-1',
  });
}

async function chooseMenuAction(name: string) {
  await pressByRole('button', 'More actions');
  await pressByRole('button', name);
}

it('shows a custom answer under the label of its own form version', async () => {
  renderDetail({
    answers: [buildAnswer({ displayValue: 'Yes, an old star' })],
  });

  expect(await screen.findByText('Is it a cover-up?')).toBeOnTheScreen();
  expect(screen.getByText('Yes, an old star')).toBeOnTheScreen();
});

it('warns of every allergy of the client', async () => {
  renderDetail({
    client: buildClient({ allergyWarnings: ['Latex', 'Red ink'] }),
  });

  expect(await screen.findByText('Latex Red ink')).toBeOnTheScreen();
});

it('shows that the chat has an unread reply', async () => {
  renderDetail({ hasUnreadMessages: true });

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
});

it('opens every photo in the viewer, at the pressed one', async () => {
  const urls = ['/a.jpg', '/b.jpg', '/c.jpg', '/d.jpg'];
  renderDetail({
    answers: [buildAnswer({ presetKey: 'referenceImages', fileUrls: urls })],
  });

  await pressByRole('button', 'Photo 2 of 4');

  expect(app.navigations).toMatchObject([
    { name: 'PhotoViewer', params: { urls, initialIndex: 1 } },
  ]);
});

it('marks the notifications of the request as read', async () => {
  app.server.stub('post', '/notifications/read-receipts', undefined);

  renderDetail();

  await waitFor(() =>
    expect(
      app.server.listCalls('post', '/notifications/read-receipts'),
    ).toMatchObject([{ body: { requestId: 'request-1' } }]),
  );
});

it('moves a new request to Consultation', async () => {
  app.server.stub(
    'post',
    STATUS_CHANGES_PATH,
    buildRequest({ status: 'consultation' }),
  );
  renderDetail();

  await chooseMenuAction('Move to Consultation');

  await screen.findByText('Moved to Consultation');
  expect(app.server.listCalls('post', STATUS_CHANGES_PATH)).toMatchObject([
    { body: { to: 'consultation' } },
  ]);
});

it('reloads the request after a refused status change', async () => {
  app.server.stub('post', STATUS_CHANGES_PATH, () => {
    app.server.stub(
      'get',
      '/requests/{id}',
      buildRequest({ status: 'confirmed' }),
    );
    return new Refusal({
      status: 409,
      code: 'invalid_transition',
      detail: 'Already confirmed.',
    });
  });
  renderDetail();

  await chooseMenuAction('Move to Consultation');

  expect(await screen.findByLabelText('Status: Confirmed')).toBeOnTheScreen();
});

it('completes a confirmed request after asking', async () => {
  app.server.stub(
    'post',
    STATUS_CHANGES_PATH,
    buildRequest({ status: 'completed' }),
  );
  renderDetail({ status: 'confirmed', allowedActions: ['complete'] });

  await pressByRole('button', 'Mark completed');
  await screen.findByText('Mark this tattoo completed?');
  await pressByRole('button', 'Mark completed');

  await screen.findByText('Marked completed');
  expect(app.server.listCalls('post', STATUS_CHANGES_PATH)).toMatchObject([
    { body: { to: 'completed' } },
  ]);
});

it('warns that completion also closes an upcoming appointment', async () => {
  renderDetail({
    status: 'confirmed',
    allowedActions: ['complete'],
    appointments: [buildAppointment()],
  });

  await chooseMenuAction('Mark completed');

  expect(await screen.findByText(/sittings still to come/)).toBeOnTheScreen();
});

it('leads with Confirm when slots cannot be offered', async () => {
  renderDetail({ allowedActions: ['confirm', 'decline'] });

  await pressByRole('button', 'Confirm');

  expect(app.navigations).toMatchObject([
    { name: 'SetAppointment', params: { requestId: 'request-1' } },
  ]);
});

it('leads with the chat while an offer is open', async () => {
  renderDetail({ status: 'slotOffered', openOffer: buildSlotOffer() });

  await screen.findByRole('button', { name: 'Open chat' });
  expect(screen.queryByRole('button', { name: /^(Confirm|Offer)/ })).toBeNull();
});

it('books a touch-up of a completed request as a new booking', async () => {
  renderDetail({ status: 'completed', allowedActions: ['sendMessage'] });

  await chooseMenuAction('Book a touch-up');

  await waitFor(() =>
    expect(app.navigations).toMatchObject([
      { name: 'NewBooking', params: { clientId: 'client-1', kind: 'touchUp' } },
    ]),
  );
});

it('shows a due deposit above the answers', async () => {
  renderDetail({
    idea: 'Luna moth',
    billing: buildBilling({ depositMinor: 10000, depositState: 'due' }),
  });

  const [first] = await screen.findAllByText(/^(Luna moth|Price and deposit)$/);
  expect(first).toHaveTextContent('Price and deposit');
});

it('withdraws the open offer after asking', async () => {
  app.server.stub('delete', '/slot-offers/{id}', undefined);
  renderDetail({ status: 'slotOffered', openOffer: buildSlotOffer() });

  await pressByRole('button', 'Withdraw');
  await pressByRole('button', 'Withdraw offer');

  await screen.findByText('Offer withdrawn');
  expect(app.server.listCalls('delete', '/slot-offers/{id}')).toMatchObject([
    { path: { id: 'offer-1' } },
  ]);
});

it('shortlists the request', async () => {
  app.server.stub(
    'patch',
    '/requests/{id}',
    buildRequest({ isShortlisted: true }),
  );
  renderDetail();

  await pressByRole('button', 'Add to shortlist');

  await waitFor(() =>
    expect(app.server.listCalls('patch', '/requests/{id}')).toMatchObject([
      { body: { isShortlisted: true } },
    ]),
  );
});

it('shows the reason of a declined request instead of its actions', async () => {
  renderDetail({
    status: 'declined',
    declineReason: 'Not my style',
    allowedActions: ['sendMessage'],
  });

  expect(
    await screen.findByText('Your reason: Not my style'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('disables status actions while offline', async () => {
  renderDetail();
  const offerButton = await screen.findByRole('button', { name: 'Offer slot' });
  await pressByRole('button', 'More actions');

  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  expect(offerButton).toBeDisabled();
  expect(await screen.findByRole('button', { name: 'Decline' })).toBeDisabled();
});
