import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import { setUpChatTestApp } from '../../../../test/ChatTestApp';
import { buildSlotOffer } from '../../../../test/factories/booking';
import { buildMessage, buildReply } from '../../../../test/factories/chat';
import { fillField, pressButton } from '../../../../test/formActions';
import { Refusal } from '../../../../test/StubServer';
import type { Schema } from '../../../domain/schema';
import { MessageContent } from '../../components/chat/MessageContent';

jest.mock('../../components/chat/MessageContent', () => ({
  MessageContent: jest.fn(
    jest.requireActual('../../components/chat/MessageContent').MessageContent,
  ),
}));

const { app, openChat, stubMessages } = setUpChatTestApp();
const renderMessage = jest.mocked(MessageContent);

function listRenderedIds(): string[] {
  return renderMessage.mock.calls.map(([{ message }]) => message.id);
}

function listReadReceipts() {
  return app.server.listCalls('post', '/requests/{id}/read-receipts');
}

describe('content', () => {
  it.each<[string, Partial<Schema<'Message'>>]>([
    ['08:30 · Delivered', { state: 'delivered' }],
    [
      'Not through yet. We’ll try again at 08:35.',
      { state: 'queued', nextAttemptAt: '2027-06-01T06:35:00Z' },
    ],
    [
      'The mailbox is full.',
      { state: 'failed', failureReason: 'The mailbox is full.' },
    ],
    ['Automated · Day reminder', { kind: 'automation', automationKind: 'day' }],
    ['Automated · Booking update', { kind: 'status' }],
    ['From mum@example.com', buildReply({ senderAddress: 'mum@example.com' })],
    ['Expired', { kind: 'offer', offer: buildSlotOffer({ state: 'expired' }) }],
  ])('shows "%s"', async (expected, overrides) => {
    stubMessages([buildMessage(overrides)]);

    await openChat();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    const imageUrl = 'https://needlebook.example/moth.jpg';
    stubMessages([buildReply({ imageUrl })]);
    await openChat();

    await pressButton('Open photo');

    expect(app.navigations).toMatchObject([
      { name: 'PhotoViewer', params: { urls: [imageUrl] } },
    ]);
  });

  it('withdraws an offer after a confirmation', async () => {
    stubMessages([buildMessage({ offer: buildSlotOffer() })]);
    app.server.stub('delete', '/slot-offers/{id}', () =>
      stubMessages([
        buildMessage({ offer: buildSlotOffer({ state: 'withdrawn' }) }),
      ]),
    );
    await openChat();

    await pressButton('Withdraw');
    await pressButton('Withdraw offer');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('retries a failed delivery', async () => {
    stubMessages([buildMessage({ state: 'failed', canRetry: true })]);
    app.server.stub('post', '/messages/{id}/retry', () => {
      stubMessages([buildMessage({ state: 'sent' })]);
      return buildMessage({ state: 'queued' });
    });
    await openChat();

    await pressButton('Retry');

    expect(await screen.findByText('08:30 · Sent')).toBeOnTheScreen();
  });

  it('loads older messages without losing a reply that arrives meanwhile', async () => {
    app.server.stub('get', '/requests/{id}/messages', ({ query }) => {
      if (!query.has('cursor')) {
        return { items: [buildMessage()], nextCursor: 'older' };
      }
      app.services.socketConnector.emitEvent({
        type: 'message.new',
        message: buildReply(),
      });
      return {
        items: [buildMessage({ id: 'oldest', body: 'First hello' })],
        nextCursor: null,
      };
    });
    await openChat();

    fireEvent(screen.getByText('Today'), 'endReached');

    expect(await screen.findByText('First hello')).toBeOnTheScreen();
    expect(
      await screen.findByText('Could the moon hang below?'),
    ).toBeOnTheScreen();
  });

  it('drops the thread when its client erases the request', async () => {
    await openChat();
    app.server.stub(
      'get',
      '/requests/{id}',
      new Refusal({ status: 404, code: 'not_found', detail: 'Not found.' }),
    );

    app.services.socketConnector.emitEvent({
      type: 'request.updated',
      requestId: 'request-1',
    });

    await screen.findByText('Not found.');
    expect(screen.queryByText('About three hours.')).toBeNull();
  });
});

describe('read receipts', () => {
  afterEach(() => focusManager.setFocused(undefined));

  it('marks each new reply as read', async () => {
    stubMessages([buildReply()]);
    await openChat();
    await waitFor(() => expect(listReadReceipts()).toHaveLength(1));

    app.services.socketConnector.emitEvent({
      type: 'message.new',
      message: buildReply({ id: 'reply-2' }),
    });

    await waitFor(() => expect(listReadReceipts()).toHaveLength(2));
  });

  it('marks replies from the background as read once, on return', async () => {
    await openChat();
    act(() => focusManager.setFocused(false));
    for (const id of ['First reply', 'Second reply']) {
      app.services.socketConnector.emitEvent({
        type: 'message.new',
        message: buildReply({ id, body: id }),
      });
      await screen.findByText(id);
    }
    expect(listReadReceipts()).toEqual([]);

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(listReadReceipts()).toHaveLength(1));
  });
});

describe('rendering cost', () => {
  beforeEach(async () => {
    stubMessages(
      Array.from({ length: 5_000 }, (_, index) =>
        buildMessage({ id: `message-${index}` }),
      ),
    );
    await openChat();
    renderMessage.mockClear();
  });

  it('mounts a bounded number of 5,000 messages while scrolling', async () => {
    const viewport = { x: 0, y: 0, width: 390, height: 700 };
    const contentSize = { width: 390, height: 5_000 * 70 };
    const rows = screen.getAllByText('About three hours.');
    const list = screen.UNSAFE_getByType(ScrollView);
    fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
    rows.forEach((row, index) =>
      fireEvent(row, 'layout', {
        nativeEvent: { layout: { ...viewport, y: index * 70, height: 70 } },
      }),
    );

    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 2_500 * 70 },
        contentSize,
        layoutMeasurement: viewport,
      },
    });

    await waitFor(() => expect(listRenderedIds()).toContain('message-2540'));
    expect(screen.getAllByText('About three hours.').length).toBeLessThan(120);
  });

  it('renders no message for a keystroke', async () => {
    await fillField('Message', 'H');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('H');
    expect(listRenderedIds()).toEqual([]);
  });

  it('renders only the row whose state changed', async () => {
    app.services.socketConnector.emitEvent({
      type: 'message.state',
      message: buildMessage({ id: 'message-3', state: 'delivered' }),
    });

    await screen.findByText('08:30 · Delivered');
    expect(listRenderedIds()).toEqual(['message-3']);
  });

  it('renders only the row of a new message', async () => {
    app.services.socketConnector.emitEvent({
      type: 'message.new',
      message: buildReply(),
    });

    await screen.findByText('Could the moon hang below?');
    expect(listRenderedIds()).toEqual(['reply-1']);
  });
});
