import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from '../support/appActions';
import { getArtworkPath } from '../support/Artist';
import {
  CLIENT_WHATSAPP_NUMBER,
  exhaustRetries,
  findComposer,
  findListItem,
  openChat,
  replyFromInbox,
  sendChatMessage,
} from '../support/chatActions';
import { expect, test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { openRequest } from '../support/requestActions';
import { captureLoadStates, captureScreen } from './capture';
import { createReplyTemplates } from './sampleReplyTemplates';
import { LONG_NAME } from './sampleRequests';

const SKETCH_PATHS = [getArtworkPath('moth'), getArtworkPath('sun')];

test.describe.configure({ timeout: 300_000 });

test('chat', async ({ artist, clientPage, openSignedInApp, page, server }) => {
  const contact = CLIENT_WHATSAPP_NUMBER;
  const { id } = await artist.submitRequest({
    whatsappNumber: contact,
    artwork: ['moth'],
  });
  await createReplyTemplates(artist);
  await openSignedInApp();
  await captureLoadStates(page, 'chat', /\/messages\?/, () => openChat(page));
  await findListItem(page, 'Request receipt').waitFor();
  await captureScreen(page, 'chat-new');

  await pressButton(page, 'Shortcuts');
  await findText(page, 'Photo of the placement').waitFor();
  await captureScreen(page, 'chat-shortcuts');
  await pressButton(page, 'Close');

  await replyFromInbox(clientPage, server, {
    contact,
    text: 'Could the moon hang below, like in this one?',
    photo: 'lotus',
  });
  await findListItem(page, 'Could the moon').waitFor();
  await sendChatMessage(
    page,
    'Yes, that will sit nicely on the sternum. About three hours.',
  );
  await server.waitForDelivery(contact, /three hours/);
  await artist.api.request('post', '/requests/{id}/slot-offers', {
    path: { id },
    body: {
      starts: ['2027-06-07T09:00:00Z', '2027-06-10T12:00:00Z'],
      durationMin: 180,
    },
  });
  const offerUrl = await server.waitForLink(contact, '/offers/');
  await server.setChannelMode('refuse');
  await sendChatMessage(page, 'Eat well beforehand!');
  await findListItem(page, 'try again').waitFor();
  await captureScreen(page, 'chat-retrying');
  await exhaustRetries(server, artist, id);
  await findListItem(page, 'Failed').waitFor();
  await captureScreen(page, 'chat');

  await server.setChannelMode('accept');
  await pressButton(page, 'Retry');
  await clientPage.goto(offerUrl);
  await clientPage.getByRole('radio').first().check();
  await pressButton(clientPage, /^Book/);
  await expect(findListItem(page, 'Slots offered')).toContainText('Booked');
  await pickFiles(page, 'Attach photos', SKETCH_PATHS);
  await findComposer(page).fill(
    'Two first sketches. The moth has finer lines, and the sun would age better.',
  );
  await captureScreen(page, 'chat-draft');

  await pressButton(page, 'Remove photo 2');
  await page.route(/\/images$/, async route => {
    await captureScreen(page, 'chat-uploading');
    await disconnectNetwork(page);
    await route.abort();
  });
  await pressButton(page, 'Send');
  await findListItem(page, 'Not sent').waitFor();
  await captureScreen(page, 'chat-offline');
});

test('chat with a deleted photo', async ({
  artist,
  openApp,
  openSignedInApp,
  page,
}) => {
  await artist.submitRequest();
  await openSignedInApp();
  await openChat(page);
  await pickFiles(page, 'Attach photos', SKETCH_PATHS);
  await findComposer(page).fill('Two first sketches');

  // The browser discards picked files at a restart.
  await openApp();
  await openChat(page);
  await pressButton(page, 'Send');
  await expect(findListItem(page, 'Attach it again')).toHaveCount(2);
  await captureScreen(page, 'chat-photo-missing');
});

test('chats and notifications', async ({
  artist,
  clientPage,
  openSignedInApp,
  page,
  server,
}) => {
  await captureLoadStates(page, 'chats', /\/chats/, async () => {
    await openSignedInApp();
    await openTab(page, 'Chats');
  });
  await findText(page, 'No chats yet').waitFor();
  await captureScreen(page, 'chats-empty');

  const threads = [
    { name: LONG_NAME, artwork: [], text: 'STOP' },
    { name: 'Priya Nair', artwork: ['mandala'], text: 'Perfect, see you then' },
    {
      name: 'Jonas Weber',
      artwork: ['fern'],
      text: 'Could it wrap a little further round the forearm, towards the elbow?',
    },
  ] as const;
  for (const [index, { name, artwork, text }] of threads.entries()) {
    const email = `client${index}@example.com`;
    await artist.submitRequest({ name, email, artwork: [...artwork] });
    await replyFromInbox(clientPage, server, { contact: email, text });
  }
  await pressButton(page, /Maximiliane/);
  await findListItem(page, 'Request receipt').waitFor();
  await captureScreen(page, 'chat-opted-out');
  await pressButton(page, 'Back');
  await pressButton(page, /Priya/);
  await findListItem(page, 'Perfect').waitFor();
  await findComposer(page).fill('Wear something sleeveless');
  await pressButton(page, 'Back');
  await findText(page, 'Jonas Weber').waitFor();
  await captureScreen(page, 'chats');
  await page.getByRole('searchbox').fill('Zoe');
  await findText(page, /No results/).waitFor();
  await captureScreen(page, 'chats-no-results');
  await pressButton(page, 'Clear search');

  await artist.api.request('post', '/requests', {
    body: {
      client: { name: 'Maya Okafor' },
      startAt: '2027-06-07T09:00:00Z',
      durationMin: 60,
      notifyClient: false,
    },
  });
  await openTab(page, 'Requests');
  await pressButton(page, /^Notifications/);
  await findText(page, 'Jonas Weber replied').waitFor();
  await captureScreen(page, 'notifications');
  await pressButton(page, 'Back');
  await openRequest(page, 'Jonas Weber');
  await findText(page, 'History').waitFor();
  await captureScreen(page, 'request-detail-unread');
  await pressButton(page, 'Back');
  await openChat(page, 'Confirmed');
  await findText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'chat-no-contact');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await disconnectNetwork(page);
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Chats');
  await captureScreen(page, 'chats-offline');
});
