import { openSettings, signIn } from './support/accountActions';
import { findText, pressButton } from './support/appActions';
import { ARTIST_CREDENTIALS, CLIENT_EMAIL } from './support/Artist';
import { expect, test } from './support/fixtures';

test.describe('account deletion', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    const request = await artist.submitRequest();
    await artist.confirmRequest(request.id, '2027-06-21T08:00:00Z');
    await openSignedInApp();
    await openSettings(page);
    await pressButton(page, 'Request account deletion');
    await findText(page, '1 booked client won’t be told').waitFor();
    await pressButton(page, 'Request account deletion');
    await pressButton(page, 'Delete my account');
    await findText(page, 'Your account is closed').waitFor();
  });

  test('removes the public page at once', async ({ artist, clientPage }) => {
    const response = await clientPage.goto(artist.publicUrl);

    expect(response?.status()).toBe(404);
  });

  test('stops the reminders', async ({ server }) => {
    const expected = await server.listDeliveries(CLIENT_EMAIL);

    await server.setClock('2027-06-14T08:01:00Z');

    expect(await server.listDeliveries(CLIENT_EMAIL)).toEqual(expected);
  });

  test('ends sign-in with the password', async ({ page }) => {
    await signIn(page, ARTIST_CREDENTIALS);

    await expect(page.getByRole('alert')).toContainText('email or password');
  });
});

test('"Delete my data" on the client’s page removes the request from the app', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest({ artwork: ['moth'] });
  await openSignedInApp();
  await findText(page, 'Maya Okafor').waitFor();
  const bookingUrl = await server.waitForLink(CLIENT_EMAIL, '/bookings/');
  await clientPage.goto(bookingUrl);
  await clientPage.getByRole('link', { name: 'Delete my data' }).click();
  await pressButton(clientPage, 'Send me a code');
  await clientPage
    .getByLabel('Six-digit code')
    .fill(await server.waitForCode(CLIENT_EMAIL));

  await pressButton(clientPage, 'Delete my data');

  await expect(clientPage.getByRole('heading')).toHaveText(
    'Your data is deleted',
  );
  await expect(findText(page, 'No requests yet')).toBeVisible();
  expect((await clientPage.goto(bookingUrl))?.status()).toBe(404);
});
