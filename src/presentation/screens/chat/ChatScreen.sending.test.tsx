import { EventEmitter, once } from 'node:events';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setUpChatTestApp } from '../../../../test/ChatTestApp';
import {
  buildClient,
  buildRequest,
  buildSlotOffer,
} from '../../../../test/factories/booking';
import {
  buildMessage,
  buildReplyTemplate,
} from '../../../../test/factories/chat';
import { buildPickedFile } from '../../../../test/factories/file';
import { fillField, pressButton } from '../../../../test/formActions';
import { type RecordedCall, Refusal } from '../../../../test/StubServer';
import type { Schema } from '../../../domain/schema';
import { useChatDraftStore } from '../../store/chatDraftStore';
import { useConnectivityStore } from '../../store/connectivityStore';
import { useOutboxStore } from '../../store/outboxStore';

const MESSAGES_PATH = '/requests/{id}/messages';
const TIMEOUT = new Refusal({
  status: 504,
  code: 'timeout',
  detail: 'That took too long.',
});

const { app, openChat } = setUpChatTestApp();

function buildQueuedMessage(call?: RecordedCall): Schema<'Message'> {
  return Object.assign(buildMessage({ state: 'queued' }), call?.body);
}

function listPosts(): RecordedCall[] {
  return app.server.listCalls('post', MESSAGES_PATH);
}

async function sendText(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}

/** Unmounts the app, and restores the chat stores from storage alone. */
async function restartApp(): Promise<void> {
  screen.unmount();
  for (const store of [useChatDraftStore, useOutboxStore]) {
    // setState would overwrite the stored value too.
    store.getState().draftsByKey = {};
    await store.persist.rehydrate();
  }
  await openChat();
}

beforeEach(() => app.server.stub('post', MESSAGES_PATH, buildQueuedMessage));

it('shows a message before the server has answered', async () => {
  await openChat();

  await sendText('Eat well');

  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(await screen.findByText('08:30 · Queued')).toBeOnTheScreen();
});

it('keeps a state that the socket reported before the response', async () => {
  app.server.stub('post', MESSAGES_PATH, call => {
    const message = buildQueuedMessage(call);
    app.services.socketConnector.emitEvent({
      type: 'message.new',
      message: { ...message, state: 'delivered' },
    });
    app.server.stub('post', MESSAGES_PATH, buildQueuedMessage);
    return message;
  });
  await openChat();

  await sendText('First');
  // The second send completes only after the first response has been handled.
  await sendText('Second');

  await waitFor(() => expect(screen.queryAllByText('Sending').length).toBe(0));
  expect(screen.getByText('08:30 · Delivered')).toBeOnTheScreen();
});

it('sends a text only after the photo before it has uploaded', async () => {
  const upload = new EventEmitter();
  const uploadFinished = once(upload, 'finish');
  app.server.stub('post', '/images', async () => {
    await uploadFinished;
    return { id: 'image-1', imageUrl: '', thumbnailUrl: '' };
  });
  app.services.imagePicker.pickImages.mockResolvedValue([buildPickedFile()]);
  await openChat();
  await pressButton('Attach photos');
  await screen.findByLabelText('Remove photo 1');

  await sendText('The sketch');
  await sendText('Do you like it?');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  upload.emit('finish');

  await waitFor(() =>
    expect(listPosts()).toMatchObject([
      { body: { body: 'The sketch', imageId: 'image-1' } },
      { body: { body: 'Do you like it?' } },
    ]),
  );
});

it('finishes a send after the screen has closed', async () => {
  await openChat();

  await sendText('Eat well');
  await pressButton('Back');

  await waitFor(() =>
    expect(listPosts()).toMatchObject([{ body: { body: 'Eat well' } }]),
  );
});

describe('after a lost response', () => {
  beforeEach(async () => {
    app.server.stub('post', MESSAGES_PATH, TIMEOUT);
    await openChat();
    await sendText('Eat well');
    await screen.findByText('That took too long.');
    app.server.stub('post', MESSAGES_PATH, buildQueuedMessage);
  });

  it('retries under the same ID and shows one message', async () => {
    await pressButton('Retry');

    await screen.findByText('08:30 · Queued');
    const [first, second] = listPosts();
    expect(second?.body).toEqual(first?.body);
    expect(screen.getAllByText('Eat well')).toHaveLength(1);
  });

  it('shows one message when the socket reports that it arrived', async () => {
    app.services.socketConnector.emitEvent({
      type: 'message.new',
      message: buildQueuedMessage(listPosts()[0]),
    });

    await screen.findByText('08:30 · Queued');
    expect(screen.getAllByText('Eat well')).toHaveLength(1);
  });

  it('moves the message back to the composer for editing', async () => {
    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Eat well');
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('keeps the message across a restart', async () => {
    await restartApp();

    expect(screen.getByText('Eat well')).toBeOnTheScreen();
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('keeps the draft across a restart', async () => {
    await openChat();
    await fillField('Message', 'Half a thought');

    await restartApp();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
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

    expect(screen.getByRole('alert')).toHaveTextContent(
      /2 characters too long/,
    );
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
});
