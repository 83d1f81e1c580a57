import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from './support/appActions';
import { CLIENT_EMAIL, getArtworkPath } from './support/Artist';
import {
  CLIENT_WHATSAPP_NUMBER,
  exhaustRetries,
  findComposer,
  findListItem,
  openChat,
  replyFromInbox,
  sendChatMessage,
} from './support/chatActions';
import { expect, test } from './support/fixtures';

test('a WhatsApp message goes from queued to sent, and its reply appears without refreshing', async ({
  artist,
  clientPage,
  openSignedInApp,
  page,
  server,
}) => {
  const contact = CLIENT_WHATSAPP_NUMBER;
  await artist.submitRequest({ whatsappNumber: contact });
  await server.waitForDelivery(contact, /./);
  await openSignedInApp();
  await openChat(page);
  // One refusal holds the message in the queue for long enough to be seen.
  await server.setChannelMode('refuse');

  await sendChatMessage(page, 'Which arm?');
  const message = findListItem(page, 'Which arm?');
  await expect(message).toContainText(/Queued.*try again/);
  await server.setChannelMode('accept');
  await server.setClock('2027-06-01T07:10:00Z');
  await expect(message).toContainText('Sent');

  await replyFromInbox(clientPage, server, { contact, text: 'The left one' });
  await expect(findListItem(page, 'The left one')).toBeVisible();
});

test('a refused message fails after its retries, and Retry sends it', async ({
  artist,
  openSignedInApp,
  page,
  server,
}) => {
  const request = await artist.submitRequest();
  await server.waitForDelivery(CLIENT_EMAIL, /./);
  await server.setChannelMode('refuse');
  await openSignedInApp();
  await openChat(page);

  await sendChatMessage(page, 'Which arm?');
  await exhaustRetries(server, artist, request.id);
  const message = findListItem(page, 'Which arm?');
  await expect(message).toContainText('Failed');

  await server.setChannelMode('accept');
  await pressButton(page, 'Retry');
  await expect(message).toContainText('Sent');
});

for (const { channel, contact, submission } of [
  { channel: 'email', contact: CLIENT_EMAIL, submission: {} },
  {
    channel: 'WhatsApp',
    contact: CLIENT_WHATSAPP_NUMBER,
    submission: { whatsappNumber: CLIENT_WHATSAPP_NUMBER },
  },
]) {
  test(`a conversation by ${channel} carries text and a photo each way`, async ({
    artist,
    clientPage,
    openSignedInApp,
    page,
    server,
  }) => {
    await artist.submitRequest(submission);
    await openSignedInApp();
    await openChat(page);

    await pickFiles(page, 'Attach photos', [getArtworkPath('moth')]);
    await sendChatMessage(page, 'Here is a first sketch');
    await server.waitForDelivery(contact, /first sketch/);
    await replyFromInbox(clientPage, server, {
      contact,
      text: 'More like this?',
      photo: 'lotus',
    });
    const inboxMessages = clientPage.getByRole('article');
    for (const message of [
      inboxMessages.filter({ hasText: 'Here is a first sketch' }),
      findListItem(page, 'More like this?'),
    ]) {
      await expect(message.locator('img')).not.toHaveJSProperty(
        'naturalWidth',
        0,
      );
    }

    await sendChatMessage(page, 'Yes, that works');
    await expect(inboxMessages.last()).toContainText('Yes, that works');
  });
}

test.describe('with a new request', () => {
  test.beforeEach(async ({ artist, openSignedInApp }) => {
    await artist.submitRequest();
    await openSignedInApp();
  });

  test('STOP disables the composer until START', async ({
    clientPage,
    page,
    server,
  }) => {
    const contact = CLIENT_EMAIL;
    await openChat(page);

    await replyFromInbox(clientPage, server, { contact, text: 'Stop.' });
    await expect(findText(page, 'Maya has opted out')).toBeVisible();
    await expect(findComposer(page)).not.toBeEditable();

    await replyFromInbox(clientPage, server, { contact, text: 'START' });
    await expect(findComposer(page)).toBeEditable();
  });

  test('a reply is unread until its chat is opened', async ({
    clientPage,
    page,
    server,
  }) => {
    const unreadDots = page.getByRole('img', { name: 'Unread' });
    await openTab(page, 'Chats');

    await replyFromInbox(clientPage, server, {
      contact: CLIENT_EMAIL,
      text: 'One more thing',
    });
    await expect(unreadDots).toHaveCount(2);

    await pressButton(page, /One more thing/);
    await expect(findListItem(page, 'One more thing')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
    await expect(unreadDots).toHaveCount(0);
  });

  test('the next open slot is shared with one tap and booked by the client', async ({
    clientPage,
    page,
    server,
  }) => {
    await openChat(page);

    await pressButton(page, /Share next open slot/);
    await clientPage.goto(await server.waitForLink(CLIENT_EMAIL, '/offers/'));
    await clientPage.getByRole('radio').check();
    await pressButton(clientPage, /^Book/);

    await expect(findListItem(page, 'Slot offered')).toContainText('Booked');
    await expect(findText(page, 'Email · Confirmed')).toBeVisible();
  });

  test('an offer is withdrawn from its card', async ({ page }) => {
    await openChat(page);
    await pressButton(page, /Share next open slot/);

    await pressButton(page, 'Withdraw');
    await pressButton(page, 'Withdraw offer');

    await expect(findListItem(page, 'Slot offered')).toContainText('Withdrawn');
  });

  test('a saved reply is written once and sent with the name filled in', async ({
    page,
  }) => {
    await openTab(page, 'Studio');
    await pressButton(page, /Saved replies/);
    await pressButton(page, 'Add a saved reply');
    await page.getByRole('textbox', { name: 'Title' }).fill('Thanks');
    await page
      .getByRole('textbox', { name: 'Reply' })
      .pressSequentially('Lovely idea,');
    await pressButton(page, 'Insert Client name');
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Thanks/ })).toBeVisible();
    await pressButton(page, 'Back');
    await openTab(page, 'Requests');
    await openChat(page);

    await pressButton(page, 'Shortcuts');
    await pressButton(page, /^Thanks/);
    await pressButton(page, 'Send');

    await expect(findListItem(page, 'Lovely idea, Maya')).toContainText('Sent');
  });

  test('a draft survives a restart', async ({ openApp, page }) => {
    await openChat(page);
    await findComposer(page).fill('Half a thought');

    await openApp();
    await openChat(page);

    await expect(findComposer(page)).toHaveValue('Half a thought');
  });
});

test('a send whose response is lost reaches the client once', async ({
  artist,
  openSignedInApp,
  page,
  server,
}) => {
  await artist.submitRequest();
  // A silent socket leaves the app unaware that the first attempt arrived.
  await page.routeWebSocket(/\/ws$/, () => {});
  await openSignedInApp();
  await openChat(page);
  await expect(findListItem(page, 'Request receipt')).toBeVisible();
  await page.route(
    /\/messages$/,
    async route => {
      await route.fulfill({
        response: await route.fetch(),
        status: 504,
        json: { status: 504, code: 'timeout', detail: 'That took too long.' },
      });
    },
    { times: 1 },
  );

  await sendChatMessage(page, 'Which arm?');
  await pressButton(page, 'Retry');
  await sendChatMessage(page, 'No rush');

  await server.waitForDelivery(CLIENT_EMAIL, /No rush/);
  const deliveries = await server.listDeliveries(CLIENT_EMAIL);
  expect(
    deliveries.filter(({ body }) => body.includes('Which arm?')),
  ).toHaveLength(1);
  await expect(findListItem(page, 'Which arm?')).toHaveCount(1);
});

test('older messages load on scroll', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  const { id } = await artist.submitRequest();
  for (let index = 0; index < 50; index++) {
    await artist.api.request('post', '/requests/{id}/messages', {
      path: { id },
      body: { body: `Note ${index}` },
    });
  }
  await openSignedInApp();
  await openChat(page);
  await findListItem(page, 'Note 49').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    expect(await findListItem(page, 'Request receipt').count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
});
