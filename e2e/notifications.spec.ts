import { findText, openTab, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import { findListItem, replyFromInbox } from './support/chatActions';
import { expect, test } from './support/fixtures';
import { fillRequestForm, sendRequestForm } from './support/publicPageActions';

test.beforeEach(async ({ openSignedInApp, page }) => {
  await openSignedInApp();
  await page.goto(`${page.url()}&banners`);
  await expect(findText(page, /No requests yet/)).toBeVisible();
});

test('a submitted request appears in the New tab with a push notification that opens it', async ({
  artist,
  clientPage,
  page,
}) => {
  await clientPage.goto(`${artist.publicUrl}/book`);
  await clientPage.getByRole('radio', { name: 'Email' }).check();
  await fillRequestForm(clientPage);
  await sendRequestForm(clientPage);

  await pressButton(page, 'Push notification: New request from Maya Okafor');
  await expect(page.getByRole('button', { name: 'Open chat' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(
    page.getByRole('tab', { name: 'New 1', selected: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Maya Okafor/ }),
  ).toBeVisible();
});

test('the push notification of a reply opens its chat', async ({
  artist,
  clientPage,
  page,
  server,
}) => {
  await artist.submitRequest();
  await replyFromInbox(clientPage, server, {
    contact: CLIENT_EMAIL,
    text: 'One more thing',
  });

  await pressButton(page, 'Push notification: Maya Okafor replied');

  await expect(findListItem(page, 'One more thing')).toBeVisible();
});

test.describe('a burst of requests', () => {
  test.beforeEach(async ({ artist, page }) => {
    await openTab(page, 'Confirmed');
    await pressButton(page, /^Notifications/);
    for (const name of ['Maya', 'Jonas', 'Priya']) {
      await artist.submitRequest({ name, email: `${name}@example.com` });
    }
  });

  test('is one entry in the notification list', async ({ page }) => {
    await expect(
      page.getByRole('button', { name: /^3 new requests/ }),
    ).toBeVisible();
    await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  });

  test('leads to the New tab', async ({ page }) => {
    await pressButton(page, /^3 new requests/);

    await expect(
      page.getByRole('tab', { name: 'New 3', selected: true }),
    ).toBeVisible();
  });
});

test('notification settings are saved as they change', async ({
  artist,
  page,
}) => {
  await pressButton(page, /^Notifications/);
  await pressButton(page, 'Notification settings');

  await page.getByRole('switch', { name: 'Replies' }).click();
  await page.getByRole('switch', { name: 'Email what I miss' }).click();
  await pressButton(page, /Remind me/);
  await page.getByRole('radio', { name: '2 h before' }).click();

  await expect
    .poll(() => artist.api.request('get', '/notification-preferences', {}))
    .toEqual({
      mutedKinds: ['reply'],
      isEmailFallbackEnabled: false,
      appointmentReminderMin: 120,
    });
});
