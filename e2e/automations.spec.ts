import type { Locator, Page } from '@playwright/test';
import { findText, openTab, pressButton } from './support/appActions';
import { type Artist, CLIENT_EMAIL } from './support/Artist';
import { findListItem, openChat } from './support/chatActions';
import { expect, test } from './support/fixtures';
import { chooseRequestAction, openRequest } from './support/requestActions';

const START_IN_20_DAYS = '2027-06-21T12:00:00Z';
const START_IN_3_DAYS = '2027-06-04T12:00:00Z';

async function bookAppointment(artist: Artist, startAt: string): Promise<void> {
  await artist.confirmRequest((await artist.submitRequest()).id, startAt);
}

async function openScheduledSends(page: Page): Promise<Locator> {
  await openTab(page, 'Confirmed');
  await openRequest(page);
  await pressButton(page, /Automated messages/);
  return page
    .getByRole('list', { name: 'Automated messages' })
    .getByRole('listitem');
}

async function openAutomations(page: Page): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, /Automations/);
}

test('an appointment 20 days ahead has four pending sends', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await bookAppointment(artist, START_IN_20_DAYS);
  await openSignedInApp();

  await expect(await openScheduledSends(page)).toHaveText([
    /Week reminder.*Mon 14 Jun, 10:00.*Pending/,
    /Day reminder.*Sun 20 Jun, 10:00.*Pending/,
    /Aftercare.*Mon 21 Jun, 18:00.*Pending/,
    /Six-week follow-up.*Mon 2 Aug, 10:00.*Pending/,
  ]);
});

test('an appointment 3 days ahead skips the week reminder', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await bookAppointment(artist, START_IN_3_DAYS);
  await openSignedInApp();

  await expect(await openScheduledSends(page)).toHaveText([
    /Week reminder.*Its time had already passed.*Skipped/,
    /Pending/,
    /Pending/,
    /Pending/,
  ]);
});

test('cancelling a booking skips all its pending sends', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await bookAppointment(artist, START_IN_20_DAYS);
  await openSignedInApp();
  const sends = await openScheduledSends(page);
  await expect(sends.getByText('Pending')).toHaveCount(4);

  await chooseRequestAction(page, 'Cancel booking');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await pressButton(page, 'Cancel booking');

  await expect(sends.getByText('Skipped')).toHaveCount(4);
});

test('turning an automation off skips its send', async ({
  artist,
  openSignedInApp,
  page,
}) => {
  await bookAppointment(artist, START_IN_20_DAYS);
  await openSignedInApp();
  await openAutomations(page);

  await page.getByRole('switch', { name: 'Aftercare' }).click();

  await pressButton(page, 'Back');
  await openTab(page, 'Requests');
  await expect((await openScheduledSends(page)).nth(2)).toHaveText(
    /Aftercare.*Turned off in Automations.*Skipped/,
  );
});

test('an edited automation reaches the client and is labelled in the chat', async ({
  artist,
  openSignedInApp,
  page,
  server,
}) => {
  await bookAppointment(artist, START_IN_20_DAYS);
  await openSignedInApp();
  await openAutomations(page);

  await pressButton(page, 'Edit message: Week reminder');
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.clear();
  await input.pressSequentially('Nearly time,');
  await pressButton(page, 'Insert Client name');
  await expect(findText(page, 'Nearly time, Maya')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(findText(page, 'Week reminder saved')).toBeVisible();
  await server.setClock('2027-06-14T08:00:00Z');

  await server.waitForDelivery(CLIENT_EMAIL, /Nearly time, Maya/);
  await pressButton(page, 'Back');
  await openTab(page, 'Requests');
  await openChat(page, 'Confirmed');
  await expect(findListItem(page, 'Nearly time, Maya')).toContainText(
    'Automated · Week reminder',
  );
});
