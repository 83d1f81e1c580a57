import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from '../support/appActions';
import { type Artist, getArtworkPath } from '../support/Artist';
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
import { captureLoadStates, captureScreen } from './capture';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Vega';

async function createReplyTemplates(artist: Artist): Promise<void> {
  for (const body of [
    {
      title: 'Deposit',
      template:
        'Hi {client_name}, a €100 deposit holds your slot and comes off the final price.',
    },
    {
      title: 'Photo of the placement',
      template:
        'Could you send a photo of the area in daylight, standing relaxed? It helps me size the design.',
    },
  ]) {
    await artist.api.request('post', '/reply-templates', { body });
  }
}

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
  await pickFiles(page, 'Attach photos', [
    getArtworkPath('moth'),
    getArtworkPath('sun'),
  ]);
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
  await pressButton(page, /Maximiliana/);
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
  await openChat(page, 'Confirmed');
  await findText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'chat-no-contact');
});

test('notification settings and banner', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await captureLoadStates(
    page,
    'notifications',
    /\/notifications$/,
    async () => {
      await openSignedInApp();
      await pressButton(page, /^Notifications/);
    },
  );
  await findText(page, 'Nothing new yet').waitFor();
  await captureScreen(page, 'notifications-empty');

  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notification-settings');
  await pressButton(page, /Remind me/);
  await captureScreen(page, 'notification-settings-reminder');

  await page.goto(`${page.url()}&banners`);
  await artist.submitRequest({ artwork: ['moth'] });
  await page.getByRole('button', { name: /^Push notification/ }).waitFor();
  await page.getByRole('button', { name: /^Maya Okafor/ }).waitFor();
  await captureScreen(page, 'push-banner');

  await page.goto(`${page.url()}&denyPush`);
  await pressButton(page, /^Notifications/);
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notification-settings-denied');
});

test('automations and saved replies', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await openSignedInApp();
  await openTab(page, 'Studio');
  await pressButton(page, /Saved replies/);
  await findText(page, 'No saved replies yet').waitFor();
  await captureScreen(page, 'saved-replies-empty');
  await pressButton(page, 'Add a saved reply');
  await pressButton(page, 'Save');
  await captureScreen(page, 'saved-reply-editor-validation');
  await createReplyTemplates(artist);
  await page.getByRole('textbox', { name: 'Title' }).fill('Finding the studio');
  await page
    .getByRole('textbox', { name: 'Reply' })
    .fill('Ring the bell marked {artist_name}. We’re on the second floor.');
  await pressButton(page, 'Save');
  await findText(page, 'Photo of the placement').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'saved-replies');
  await pressButton(page, /^Deposit/);
  await findText(page, 'Preview').waitFor();
  await captureScreen(page, 'saved-reply-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await captureLoadStates(page, 'automations', /\/automations$/, () =>
    pressButton(page, /Automations/),
  );
  await findText(page, 'Week reminder').waitFor();
  await captureScreen(page, 'automations');
  await pressButton(page, 'Edit message: Day reminder');
  await findText(page, 'Preview').waitFor();
  await captureScreen(page, 'automation-editor');
  await findComposer(page).fill(
    'See you at {time}, {client_name}. Bring {price} in cash.',
  );
  await findText(page, /can’t be filled in/).waitFor();
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'automation-editor-validation');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await disconnectNetwork(page);
  await captureScreen(page, 'automations-offline');
});
