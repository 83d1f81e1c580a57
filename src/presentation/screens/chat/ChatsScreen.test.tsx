import { fireEvent, screen } from '@testing-library/react-native';
import { buildChat } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import { createOutboxMessages } from '../../../domain/chat';
import type { Schema } from '../../../domain/schema';
import { setChatDraft } from '../../store/chatDraftStore';
import { saveOutboxMessage } from '../../store/outboxStore';
import { ChatsScreen } from './ChatsScreen';

const app = setUpTestApp();
const draft = { text: 'Eat well', files: [] };

function renderChats(chats: Schema<'Chat'>[]): void {
  app.server.stub('get', '/chats', ({ query }) => ({
    items: chats.filter(chat =>
      chat.clientName.includes(query.get('search') ?? ''),
    ),
    nextCursor: null,
  }));
  app.renderScreen('Tabs', ChatsScreen);
}

it.each<[string, Partial<Schema<'MessagePreview'>>]>([
  ['Photo', { body: '', hasImage: true }],
  ['You: Hello', { body: 'Hello', direction: 'out' }],
  ['You: Slots offered', { direction: 'out', kind: 'offer' }],
  ['Automated: Hello', { body: 'Hello', direction: 'out', kind: 'automation' }],
  ['Not sent: Hello', { body: 'Hello', direction: 'out', state: 'failed' }],
])('previews the last message as "%s"', async (expected, lastMessage) => {
  renderChats([buildChat({}, lastMessage)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('previews a draft', async () => {
  setChatDraft('request-1', draft);

  renderChats([buildChat()]);

  expect(await screen.findByText('Draft: Eat well')).toBeOnTheScreen();
});

it('previews a message that never reached the server', async () => {
  createOutboxMessages('request-1', draft).forEach(saveOutboxMessage);

  renderChats([buildChat()]);

  expect(await screen.findByText('Not sent: Eat well')).toBeOnTheScreen();
});

it('marks only unread chats with a dot', async () => {
  renderChats([
    buildChat({ hasUnreadMessages: true }),
    buildChat({ requestId: 'request-2' }),
  ]);

  expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
});

it('opens the thread of a row', async () => {
  renderChats([buildChat()]);

  fireEvent.press(await screen.findByText('Maya Okafor'));

  expect(app.navigations).toMatchObject([
    { name: 'Chat', params: { requestId: 'request-1' } },
  ]);
});

it('shows an empty state without chats', async () => {
  renderChats([]);

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('says when a search matches nobody', async () => {
  renderChats([buildChat()]);

  fireEvent.changeText(await screen.findByRole('searchbox'), 'Jonas');

  expect(await screen.findByText('No results for “Jonas”')).toBeOnTheScreen();
});
