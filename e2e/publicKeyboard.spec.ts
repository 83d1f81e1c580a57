import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createPortfolioItems } from './support/profileData';
import {
  expectPageHeading,
  getLatestRequest,
} from './support/publicPageActions';
import { createOfferUrl } from './support/publicPageStates/bookingData';

const MAX_TAB_PRESS_COUNT = 10;

/** Presses Tab until `target` has focus. */
async function focusByKeyboard(target: Locator): Promise<void> {
  await target.waitFor();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count++) {
    await target.page().keyboard.press('Tab');
    if (await target.evaluate(element => element.matches(':focus-visible'))) {
      return;
    }
  }
  throw new Error(
    `${target} has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses`,
  );
}

test('a request can be sent by keyboard alone', async ({ page, artist }) => {
  const { keyboard } = page;
  await page.goto(artist.publicUrl);

  await focusByKeyboard(page.getByRole('link', { name: 'Request a tattoo' }));
  await keyboard.press('Enter');
  await focusByKeyboard(page.getByLabel('Describe your idea'));
  await keyboard.type('Luna moth');
  await focusByKeyboard(page.getByLabel('Forearm'));
  await keyboard.press('ArrowRight');
  await focusByKeyboard(page.getByLabel('Size in cm'));
  await keyboard.type('14');
  await focusByKeyboard(page.getByLabel('Your name'));
  await keyboard.type('Maya Okafor');
  await focusByKeyboard(page.getByLabel('Email address'));
  await keyboard.type('maya@example.com');
  await focusByKeyboard(page.getByRole('button', { name: 'Send request' }));
  await keyboard.press('Enter');

  await expectPageHeading(page, 'Request sent');
  expect(await getLatestRequest(artist)).toMatchObject({
    idea: 'Luna moth',
    placement: 'Upper arm',
  });
});

test('a slot can be picked by keyboard alone', async ({ page, artist }) => {
  const request = await artist.submitRequest();
  await page.goto(
    await createOfferUrl(artist, request.id, [
      '2027-06-14T09:00:00Z',
      '2027-06-17T12:00:00Z',
    ]),
  );

  await focusByKeyboard(page.getByRole('radio').first());
  await page.keyboard.press('ArrowDown');
  await focusByKeyboard(
    page.getByRole('button', { name: 'Book Thu 17 Jun, 14:00' }),
  );
  await page.keyboard.press('Enter');

  await expectPageHeading(page, 'You’re booked in');
  expect(await getLatestRequest(artist)).toMatchObject({
    status: 'confirmed',
    appointments: [{ startAt: '2027-06-17T12:00:00Z' }],
  });
});

test('the photo viewer works by keyboard and returns focus', async ({
  page,
  artist,
}) => {
  await createPortfolioItems(artist, ['moth', 'fern']);
  await page.goto(artist.publicUrl);
  const firstLink = page.getByRole('link', { name: 'Luna moth' });

  await focusByKeyboard(firstLink);
  await page.keyboard.press('Enter');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('dialog')).toContainText('Woodland fern');
  await page.keyboard.press('Escape');

  await expect(firstLink).toBeFocused();
});
