import {
  fillVisibleField,
  signUp,
  submitOnboarding,
} from './support/accountActions';
import { findText, pressButton } from './support/appActions';
import { Artist } from './support/Artist';
import { expect, test } from './support/fixtures';

const CREDENTIALS = { email: 'noor@example.com', password: 'correct horse' };

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await signUp(page, CREDENTIALS);
});

test('onboarding leads to the Profile Editor, whose link opens the public profile', async ({
  page,
  clientPage,
  server,
}) => {
  await submitOnboarding(page, 'Ink Lab');

  await expect(findText(page, /\/ink-lab$/)).toBeVisible();
  await pressButton(page, 'Copy');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/ink-lab`);
  await clientPage.goto(link);
  await expect(
    clientPage.getByRole('heading', { name: 'Ink Lab' }),
  ).toBeVisible();
});

test('a taken handle shows "Handle in use"', async ({ page, server }) => {
  await Artist.create(server.url);

  await submitOnboarding(page, 'Ink Lab');

  await expect(page.getByRole('alert')).toHaveText('Handle in use');
});

test('a mistyped address is corrected and then verified', async ({
  page,
  server,
}) => {
  const correctedEmail = 'noor.haddad@example.com';
  await submitOnboarding(page, 'Noor Haddad');
  await pressButton(page, 'Continue');
  await pressButton(page, /^Verify your email/);
  await pressButton(page, 'Wrong address? Change it');
  await fillVisibleField(page, 'Email', correctedEmail);
  await pressButton(page, 'Save and send a code');

  await fillVisibleField(
    page,
    'Six-digit code',
    await server.waitForCode(correctedEmail),
  );

  await expect(page.getByRole('tab', { name: 'Studio' })).toBeVisible();
  await expect(findText(page, 'Verify your email')).toBeHidden();
});

test('an account can be deleted before it has a profile', async ({ page }) => {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Request account deletion');
  await findText(page, 'This can’t be undone').waitFor();
  await pressButton(page, 'Request account deletion');

  await pressButton(page, 'Delete my account');

  await expect(findText(page, 'Your account is closed')).toBeVisible();
});
