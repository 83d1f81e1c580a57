import {
  fillVisibleField,
  openMagicLink,
  openSettings,
  requestMagicLink,
  signIn,
  signOutFromSettings,
} from './support/accountActions';
import { findText, pressButton } from './support/appActions';
import { Artist, ARTIST_CREDENTIALS } from './support/Artist';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';

const { email, password } = ARTIST_CREDENTIALS;
const NEW_CREDENTIALS = { email, password: 'a different horse' };

/** Waits for the link first, because the verification mail also has a code. */
async function waitForMagicLinkCode(server: DevServer): Promise<string> {
  await server.waitForLink(email, '/sign-in/');
  return server.waitForCode(email);
}

test('the code of a magic link signs in', async ({
  page,
  server,
  artist,
  openApp,
}) => {
  await artist.submitRequest();
  await openApp();
  await requestMagicLink(page, ' Artist@Example.com ');

  await fillVisibleField(
    page,
    'Six-digit code',
    await waitForMagicLinkCode(server),
  );

  await expect(findText(page, 'Maya Okafor')).toBeVisible();
});

test('the landing page of a magic link opens the app signed in', async ({
  page,
  server,
  artist,
  openApp,
}) => {
  await artist.submitRequest();
  await openApp();
  await requestMagicLink(page, email);

  await openMagicLink(page, await server.waitForLink(email, '/sign-in/'));

  await expect(findText(page, 'Maya Okafor')).toBeVisible();
});

test('a magic link to an unverified account says that it removed the password', async ({
  page,
  server,
  openApp,
}) => {
  await Artist.create(server.url);
  await openApp();
  await requestMagicLink(page, email);

  await fillVisibleField(
    page,
    'Six-digit code',
    await waitForMagicLinkCode(server),
  );

  await expect(
    page.getByRole('alertdialog', { name: 'Your old password was removed' }),
  ).toBeVisible();
});

test('a changed password replaces the old one', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openSettings(page);
  await pressButton(page, 'Change password');
  await fillVisibleField(page, 'Current password', password);
  await fillVisibleField(page, 'New password', NEW_CREDENTIALS.password);

  await pressButton(page, 'Save');

  await signOutFromSettings(page);
  await signIn(page, ARTIST_CREDENTIALS);
  await expect(page.getByRole('alert')).toContainText('email or password');
  await signIn(page, NEW_CREDENTIALS);
  await expect(page.getByRole('tab', { name: 'Studio' })).toBeVisible();
});

test('a signed-in artist replaces a forgotten password with a mailed code', async ({
  page,
  server,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openSettings(page);
  await pressButton(page, 'Change password');
  await pressButton(page, 'Forgotten it? Email me a code');
  await fillVisibleField(
    page,
    'Six-digit code',
    await waitForMagicLinkCode(server),
  );
  await fillVisibleField(page, 'New password', NEW_CREDENTIALS.password);

  await pressButton(page, 'Save');

  await expect(findText(page, 'Password saved')).toBeVisible();
});
