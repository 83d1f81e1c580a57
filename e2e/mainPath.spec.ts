import { findText, openTab, pressButton } from './support/appActions';
import {
  ARTIST_CREDENTIALS,
  CLIENT_EMAIL,
  getArtworkPath,
} from './support/Artist';
import { expect, test } from './support/fixtures';
import { openRequest, pickFirstSlot } from './support/requestActions';

test('a shared link becomes an appointment in the calendar', async ({
  page,
  clientPage,
  server,
  openApp,
}) => {
  await test.step('the artist signs up', async () => {
    await openApp();
    await pressButton(page, /Create an account/);
    await page
      .getByRole('textbox', { name: 'Email' })
      .fill(ARTIST_CREDENTIALS.email);
    await page
      .getByRole('textbox', { name: 'Password' })
      .fill(ARTIST_CREDENTIALS.password);
    await pressButton(page, 'Create account');
  });

  await test.step('the artist completes onboarding', async () => {
    await page.getByLabel('Display name').fill('Ink Lab');
    await page.getByLabel('Handle').fill('ink-lab');
    await pressButton(page, 'Create my page');
    await pressButton(page, 'Continue');
    await expect(
      findText(page, 'No requests yet — share your booking link'),
    ).toBeVisible();
  });

  await test.step('a client submits the form', async () => {
    await clientPage.goto(`${server.url}/ink-lab`);
    await clientPage.getByRole('link', { name: 'Request a tattoo' }).click();
    await clientPage.getByLabel('Describe your idea').fill('A luna moth');
    await clientPage.getByLabel('Sternum').check();
    await clientPage.getByLabel('Size in cm').fill('14');
    await clientPage
      .getByLabel('Reference images')
      .setInputFiles(getArtworkPath('moth'));
    await clientPage.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor');
    await clientPage.getByRole('radio', { name: 'Email' }).check();
    await clientPage.getByRole('textbox', { name: 'Email' }).fill(CLIENT_EMAIL);
    await pressButton(clientPage, 'Send request');
    await expect(
      clientPage.getByRole('heading', { name: 'Request sent' }),
    ).toBeVisible();
  });

  await test.step('the artist sends an offer in four taps', async () => {
    await openRequest(page);
    await expect(
      page.getByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeVisible();
    await pressButton(page, 'Offer slot');
    await page.getByRole('checkbox', { name: 'Fri 4 Jun, 14:00' }).click();
    await pressButton(page, 'Send 1 slot');
    await expect(page.getByLabel('Status: Slot offered')).toBeVisible();
  });

  await test.step('the client picks the slot', async () => {
    await pickFirstSlot(clientPage, server);
    await expect(page.getByLabel('Status: Confirmed')).toBeVisible();
  });

  await test.step('the appointment is in the calendar', async () => {
    await pressButton(page, 'Back');
    await openTab(page, 'Calendar');
    await openTab(page, 'Agenda');
    await expect(
      page.getByRole('button', { name: 'Maya Okafor' }),
    ).toContainText('14:00');
  });
});
