import { fillVisibleField } from './support/accountActions';
import { findText, openTab, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { chooseRequestAction as chooseMenuAction } from './support/requestActions';

test('search ignores case and accents', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await artist.submitRequest({ name: 'Álvaro Novák', email: 'an@example.com' });
  await openSignedInApp();
  await openTab(page, 'Clients');
  await expect(findText(page, 'Maya Okafor')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('NOVAK');

  await expect(findText(page, 'Maya Okafor')).toBeHidden();
  await expect(findText(page, 'Álvaro Novák')).toBeVisible();
});

test('a client added with WhatsApp consent is reachable on WhatsApp', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openTab(page, 'Clients');

  await pressButton(page, 'Add client');
  await fillVisibleField(page, 'Name', 'Lena Fischer');
  await fillVisibleField(page, 'WhatsApp number', '0049 151 1234-5678');
  await page.getByRole('switch', { name: 'Agreed to WhatsApp' }).click();
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: '+4915112345678' }),
  ).toContainText('Gets your messages on WhatsApp');
});

test.describe('a client with a request', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    await artist.submitRequest();
    await openSignedInApp();
    await openTab(page, 'Clients');
    await pressButton(page, /maya@example.com/);
  });

  test('saved notes show on the client', async ({ page }) => {
    await pressButton(page, 'Add notes or allergies');
    await fillVisibleField(page, 'Private notes', 'Prefers mornings');
    await pressButton(page, 'Save');

    await expect(findText(page, 'Edit notes and allergies')).toBeVisible();
    await expect(findText(page, 'Prefers mornings')).toBeVisible();
  });

  test('saved allergies show on the request', async ({ page }) => {
    await pressButton(page, 'Add notes or allergies');
    await fillVisibleField(page, 'Allergies', 'Latex');
    await pressButton(page, 'Save');
    await pressButton(page, /Luna moth/);

    await expect(findText(page, 'Offer slot')).toBeVisible();
    await expect(findText(page, 'Latex')).toBeVisible();
  });

  test('Block discards further submissions', async ({ page, artist }) => {
    await chooseMenuAction(page, 'Block client');
    await page.getByRole('alertdialog').getByText('Block client').click();
    await expect(findText(page, 'Maya Okafor blocked')).toBeVisible();

    await artist.submitRequest({ answers: { idea: 'A second moth' } });

    expect(
      await artist.api.request('get', '/request-counts', {}),
    ).toMatchObject({ new: 1 });
  });

  test('Delete erases the client and the request', async ({ page }) => {
    await chooseMenuAction(page, 'Delete client');
    await expect(findText(page, /^Their request goes too/)).toBeVisible();
    await page.getByRole('alertdialog').getByText('Delete client').click();

    await expect(findText(page, 'No clients yet')).toBeVisible();
    await openTab(page, 'Requests');
    await expect(findText(page, /^No requests yet/)).toBeVisible();
  });
});
