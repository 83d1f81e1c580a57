import type { Page } from '@playwright/test';
import {
  openSettings,
  signOutFromSettings,
  signUp,
  submitOnboarding,
} from './support/accountActions';
import { findText, openTab, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';

function readStoredText(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test.beforeEach(async ({ page, artist, openSignedInApp }) => {
  await artist.submitRequest();
  await openSignedInApp();
  await pressButton(page, /Maya Okafor/);
  await page.getByRole('button', { name: 'Offer slot' }).waitFor();
  await pressButton(page, 'Back');
});

test('in airplane mode Requests shows cached rows and the Offline banner, with status buttons disabled', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(page.getByRole('alert')).toContainText('Offline');
  await pressButton(page, /Maya Okafor/);
  await expect(page.getByRole('button', { name: 'Offer slot' })).toBeDisabled();
});

test('a request that arrived meanwhile appears when the connection returns', async ({
  page,
  context,
  artist,
}) => {
  await context.setOffline(true);
  await page.getByRole('alert').waitFor();
  await artist.submitRequest({
    name: 'Jonas Weber',
    email: 'jonas@example.com',
  });

  await context.setOffline(false);

  await expect(findText(page, 'Jonas Weber')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a restart while the server is down opens signed in, with cached rows and the Offline banner', async ({
  page,
  server,
}) => {
  await expect.poll(() => readStoredText(page)).toContain('Maya Okafor');
  await server.stop();

  await page.reload();

  await expect(findText(page, 'Maya Okafor')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Offline');
});

test('a second account on the phone sees nothing of the first', async ({
  page,
}) => {
  const firstAccountPattern = /Maya|Ink Lab|artist@example/;
  await expect.poll(() => readStoredText(page)).toContain('Maya Okafor');
  await openSettings(page);
  await signOutFromSettings(page);

  await signUp(page, { email: 'noor@example.com', password: 'correct horse' });
  await submitOnboarding(page, 'Noor Haddad');
  await pressButton(page, 'Continue');

  await expect(findText(page, 'No requests yet')).toBeVisible();
  for (const tabName of ['Chats', 'Calendar', 'Clients', 'Studio']) {
    await openTab(page, tabName);
    expect(await page.textContent('body')).not.toMatch(firstAccountPattern);
  }
  expect(await readStoredText(page)).not.toMatch(firstAccountPattern);
});
