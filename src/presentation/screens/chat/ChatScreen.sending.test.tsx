import { EventEmitter, once } from 'node:events';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpChatTestApp } from '../../../../test/ChatTestApp';
import { buildMessage } from '../../../../test/factories/chat';
import { buildPickedFile } from '../../../../test/factories/file';
import { fillField, pressButton } from '../../../../test/formActions';
import { type RecordedCall, Refusal } from '../../../../test/StubServer';
import type { Schema } from '../../../domain/schema';

const MESSAGES_PATH = '/requests/{id}/messages';
const UPLOADED_IMAGE = { id: 'image-1', imageUrl: '', thumbnailUrl: '' };
const TIMEOUT = new Refusal({
  status: 504,
  code: 'timeout',
  detail: 'That took too long.',
});

const { app, openChat, restartApp } = setUpChatTestApp();

function buildQueuedMessage(call?: RecordedCall): Schema<'Message'> {
  return Object.assign(buildMessage({ state: 'queued' }), call?.body);
}

function listPosts(): RecordedCall[] {
  return app.server.listCalls('post', MESSAGES_PATH);
}

async function attachPhoto(): Promise<void> {
  app.services.imagePicker.pickImages.mockResolvedValue([buildPickedFile()]);
  await pressButton('Attach photos');
  await screen.findByLabelText('Remove photo 1');
}

async function sendText(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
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
    return UPLOADED_IMAGE;
  });
  await openChat();
  await attachPhoto();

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

describe('when the system has deleted an attached photo', () => {
  beforeEach(async () => {
    app.services.imagePicker.isImageReadable.mockResolvedValue(false);
    app.server.stub('post', '/images', UPLOADED_IMAGE);
    await openChat();
    await attachPhoto();
  });

  it('asks for the photo again without attempting an upload', async () => {
    await sendText('The sketch');

    await screen.findByText(/Attach it again/);
    expect(app.server.listCalls('post', '/images')).toEqual([]);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('moves only the text back to the composer', async () => {
    await sendText('The sketch');

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('The sketch');
    expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
  });

  it('removes a message that has no text', async () => {
    await pressButton('Send');

    await pressButton('Remove');

    expect(screen.queryByText('Not sent')).toBeNull();
  });
});
