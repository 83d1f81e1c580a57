import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpChatTestApp } from '../../../../test/ChatTestApp';
import {
  buildClient,
  buildRequest,
  buildSlotOffer,
} from '../../../../test/factories/booking';
import { buildReplyTemplate } from '../../../../test/factories/chat';
import { fillField, pressButton } from '../../../../test/formActions';
import type { Schema } from '../../../domain/schema';
import { useConnectivityStore } from '../../store/connectivityStore';

const { app, openChat, restartApp } = setUpChatTestApp();

it('keeps the draft across a restart', async () => {
  await openChat();
  await fillField('Message', 'Half a thought');

  await restartApp();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('allows writing but not sending while offline', async () => {
  await openChat();
  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  await fillField('Message', 'Eat well');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Eat well');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('refuses more than 4,000 characters without cutting them', async () => {
  await openChat();

  await fillField('Message', 'a'.repeat(4_002));

  expect(screen.getByRole('alert')).toHaveTextContent(/2 characters too long/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it.each<[string, Partial<Schema<'Client'>>]>([
  ['Maya has opted out', { optedOut: true }],
  ['No way to reach Maya yet', { preferredChannel: undefined }],
  ['Maya hasn’t agreed to WhatsApp', { preferredChannel: 'whatsapp' }],
])('is disabled with "%s"', async (expected, overrides) => {
  await openChat(buildRequest({ client: buildClient(overrides) }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

it('adds a saved reply below the typed text', async () => {
  app.server.stub('get', '/reply-templates', {
    items: [buildReplyTemplate()],
  });
  await openChat();
  await fillField('Message', 'Lovely idea.');

  await pressButton('Shortcuts');
  await pressButton(/Deposit/);

  await waitFor(() =>
    expect(screen.getByLabelText('Message')).toHaveProp(
      'value',
      'Lovely idea.\nHi Maya, the deposit is €100.',
    ),
  );
});

it('shares the first slot that is in no other offer with one tap', async () => {
  app.server.stub('get', '/slots', {
    items: [
      {
        startAt: '2027-06-07T08:00:00Z',
        endAt: '2027-06-07T10:00:00Z',
        isInOpenOffer: true,
      },
      {
        startAt: '2027-06-07T10:00:00Z',
        endAt: '2027-06-07T12:00:00Z',
        isInOpenOffer: false,
      },
    ],
  });
  app.server.stub('post', '/requests/{id}/slot-offers', buildSlotOffer());
  await openChat();

  await pressButton(/Share next open slot/);

  await screen.findByText('Mon 7 Jun, 12:00 offered');
  expect(
    app.server.listCalls('post', '/requests/{id}/slot-offers'),
  ).toMatchObject([
    { body: { starts: ['2027-06-07T10:00:00Z'], durationMin: 120 } },
  ]);
});
