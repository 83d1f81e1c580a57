import type { Page } from '@playwright/test';
import { findText, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { updateIntake } from './support/profileData';
import {
  confirmWaitlistEntry,
  submitWaitlistForm,
} from './support/publicPageActions';
import { openIntake } from './support/studioActions';

const UNCONFIRMED_EMAIL = 'lena@example.com';

async function saveIntakeMode(page: Page, name: RegExp): Promise<void> {
  await openIntake(page);
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();
}

async function countOpeningEmails(server: DevServer, email: string) {
  const deliveries = await server.listDeliveries(email);
  return deliveries.filter(
    ({ subject }) => subject === 'Ink Lab: books are open',
  ).length;
}

test('closing the intake replaces the request button with the waitlist', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();

  await saveIntakeMode(page, /^Closed/);

  await clientPage.goto(artist.publicUrl);
  await expect(clientPage.getByText('Join the waitlist')).toBeVisible();
  await expect(clientPage.getByText('Request a tattoo')).toBeHidden();
});

test('a scheduled intake opens at the time that the public page announces', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await saveIntakeMode(page, /^By dates/);
  await clientPage.goto(artist.publicUrl);
  await expect(
    clientPage.getByText(/They open on .*8 June.*18:00/),
  ).toBeVisible();

  await server.setClock('2027-06-08T16:00:00Z');

  await clientPage.reload();
  await expect(clientPage.getByText('Request a tattoo')).toBeVisible();
});

test.describe('with one confirmed and one unconfirmed waitlist entry', () => {
  test.beforeEach(async ({ clientPage, server, artist, openSignedInApp }) => {
    await updateIntake(artist, { mode: 'closed' });
    await submitWaitlistForm(clientPage, artist, UNCONFIRMED_EMAIL);
    await server.waitForLink(UNCONFIRMED_EMAIL, '/waitlist/');
    await submitWaitlistForm(clientPage, artist, CLIENT_EMAIL);
    await confirmWaitlistEntry(clientPage, server, CLIENT_EMAIL);
    await server.setClock('2027-06-02T07:00:00Z');
    await openSignedInApp();
  });

  test('the waitlist counts only the confirmed entry', async ({ page }) => {
    await openIntake(page);

    await expect(findText(page, '1 person on the waitlist')).toBeVisible();
  });

  test('opening the intake sends one email, to the confirmed entry', async ({
    page,
    server,
  }) => {
    await saveIntakeMode(page, /^Open/);

    await server.setClock('2027-06-02T08:00:00Z');
    await server.waitForDelivery(CLIENT_EMAIL, /taking requests now/);
    await server.setClock('2027-06-03T08:00:00Z');
    expect(await countOpeningEmails(server, CLIENT_EMAIL)).toBe(1);
    expect(await countOpeningEmails(server, UNCONFIRMED_EMAIL)).toBe(0);
  });
});
