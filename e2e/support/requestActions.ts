import { expect, type Page } from '@playwright/test';
import { pressButton } from './appActions';
import { type Artist, CLIENT_EMAIL } from './Artist';
import type { DevServer } from './DevServer';

/** Monday 7 June 2027, 10:00 in Berlin. */
export const MONDAY_AT_10 = '2027-06-07T08:00:00Z';

export function openRequest(
  page: Page,
  clientName = 'Maya Okafor',
): Promise<void> {
  return page.getByRole('button', { name: clientName }).click();
}

export async function chooseRequestAction(
  page: Page,
  name: string,
): Promise<void> {
  await pressButton(page, 'More actions');
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function createOffer(
  artist: Artist,
  requestId: string,
  starts = [MONDAY_AT_10],
) {
  return artist.api.request('post', '/requests/{id}/slot-offers', {
    path: { id: requestId },
    body: { starts, durationMin: 120 },
  });
}

/** Follows the link of the client's latest offer, and books its first slot. */
export async function pickFirstSlot(
  clientPage: Page,
  server: DevServer,
): Promise<void> {
  await clientPage.goto(await server.waitForLink(CLIENT_EMAIL, '/offers/'));
  await clientPage.getByRole('radio').first().check();
  await pressButton(clientPage, /^Book/);
  await expect(
    clientPage.getByRole('heading', { name: 'You’re booked in' }),
  ).toBeVisible();
}
