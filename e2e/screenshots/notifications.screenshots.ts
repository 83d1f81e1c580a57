import { findText, pressButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { captureLoadStates, captureScreen } from './capture';

test('notification list and banner', async ({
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

  await page.goto(`${page.url()}&banners`);
  await artist.submitRequest({ artwork: ['moth'] });
  await page.getByRole('button', { name: /^Push notification/ }).waitFor();
  await page.getByRole('button', { name: /^Maya Okafor/ }).waitFor();
  await captureScreen(page, 'push-banner');
});

test('notification settings', async ({ openSignedInApp, page }) => {
  async function openSettings(): Promise<void> {
    await pressButton(page, /^Notifications/);
    await pressButton(page, 'Notification settings');
  }

  await captureLoadStates(
    page,
    'notification-settings',
    /\/notification-preferences$/,
    async () => {
      await openSignedInApp();
      await openSettings();
    },
  );
  await findText(page, 'Remind me').waitFor();
  await captureScreen(page, 'notification-settings');
  await pressButton(page, /Remind me/);
  await captureScreen(page, 'notification-settings-reminder');

  await page.goto(`${page.url()}&denyPush`);
  await openSettings();
  await captureScreen(page, 'notification-settings-denied');
  await disconnectNetwork(page);
  await captureScreen(page, 'notification-settings-offline');
});
