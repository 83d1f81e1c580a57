import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildNotification } from '../../../../test/factories/chat';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { NotificationsScreen } from './NotificationsScreen';

const READ_RECEIPTS_PATH = '/notifications/read-receipts';
const app = setUpTestApp();

function renderFeed(items: Schema<'Notification'>[]): void {
  app.server.stub('get', '/notifications', {
    items,
    nextCursor: null,
    unreadCount: items.length,
  });
  app.server.stub('post', READ_RECEIPTS_PATH, undefined);
  app.renderScreen('Notifications', NotificationsScreen);
}

async function pressNotification(overrides: Partial<Schema<'Notification'>>) {
  const notification = buildNotification(overrides);
  renderFeed([notification]);
  fireEvent.press(await screen.findByText(notification.title));
}

function listReadReceipts(): unknown[] {
  return app.server
    .listCalls('post', READ_RECEIPTS_PATH)
    .map(({ body }) => body);
}

it.each([
  ['slotPicked', 'RequestDetail'],
  ['reply', 'Chat'],
  ['sendFailed', 'Chat'],
] as const)('opens a %s notification in %s', async (kind, name) => {
  await pressNotification({ kind });

  expect(app.navigations).toMatchObject([
    { name, params: { requestId: 'request-1' } },
  ]);
});

it('returns to the tabs for a group of new requests', async () => {
  await pressNotification({ requestId: undefined, count: 12 });

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  await pressNotification({});

  await waitFor(() =>
    expect(listReadReceipts()).toEqual([{ ids: ['notification-1'] }]),
  );
});

it('marks all as read', async () => {
  renderFeed([buildNotification()]);

  fireEvent.press(await screen.findByLabelText('Mark all as read'));

  await waitFor(() => expect(listReadReceipts()).toEqual([{}]));
});

it('offers the booking link while the feed is empty', async () => {
  renderFeed([]);

  fireEvent.press(await screen.findByText('Share your booking link'));

  expect(app.services.shareDialog.shareLink).toHaveBeenCalledWith(
    'https://needlebook.example/ink-lab',
  );
});
