import type { Page } from '@playwright/test';
import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from './support/appActions';
import { type Artist, CLIENT_EMAIL, getArtworkPath } from './support/Artist';
import { dragCardAbove } from './support/dragAndDrop';
import { expect, test } from './support/fixtures';
import { createFlashDesign, createPortfolioItems } from './support/profileData';
import {
  followLink,
  requestFlashDesign,
  submitHealedPhoto,
} from './support/publicPageActions';
import { openRequest } from './support/requestActions';
import { openPortfolio } from './support/studioActions';

/** Opens the public page, and returns the alternative text of each portfolio image. */
async function listPublicCaptions(clientPage: Page, artist: Artist) {
  await clientPage.goto(artist.publicUrl);
  const images = await clientPage
    .getByLabel('Portfolio')
    .getByRole('img')
    .all();
  return Promise.all(images.map(image => image.getAttribute('alt')));
}

test('uploaded photos reach the public page with caption, style and placement', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openPortfolio(page);

  await pickFiles(page, 'Add photos', [
    getArtworkPath('moth'),
    getArtworkPath('fern'),
  ]);
  await pressButton(page, 'Photo 1');
  await page.getByLabel('Caption').fill('Luna moth');
  await page.getByLabel('Style').fill('Fine line');
  await page.getByRole('checkbox', { name: 'Ribs' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Luna moth' })).toBeVisible();
  expect(await listPublicCaptions(clientPage, artist)).toEqual([
    'Luna moth · Fine line · Ribs',
    'Tattoo',
  ]);
});

test('dragging a photo reorders the public page', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await createPortfolioItems(artist, ['moth', 'fern', 'lotus']);
  await openSignedInApp();
  await openPortfolio(page);
  await pressButton(page, 'Reorder photos');

  await dragCardAbove(page, 'Lotus and moon', 'Luna moth');
  await pressButton(page, 'Save order');

  await expect(findText(page, 'Add photos')).toBeVisible();
  expect(await listPublicCaptions(clientPage, artist)).toEqual([
    'Lotus and moon',
    'Luna moth',
    'Woodland fern',
  ]);
});

test('a deleted photo leaves the public page', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await createPortfolioItems(artist, ['moth', 'fern']);
  await openSignedInApp();
  await openPortfolio(page);
  await pressButton(page, 'Luna moth');

  await pressButton(page, 'Delete photo');
  await page.getByRole('alertdialog').getByLabel('Delete photo').click();

  await expect(findText(page, 'Add photos')).toBeVisible();
  expect(await listPublicCaptions(clientPage, artist)).toEqual([
    'Woodland fern',
  ]);
});

test('the public viewer steps through the portfolio', async ({
  clientPage,
  artist,
}) => {
  await createPortfolioItems(artist, ['moth', 'fern', 'lotus']);
  await clientPage.goto(artist.publicUrl);
  await followLink(clientPage, 'Woodland fern');
  const viewer = clientPage.getByRole('dialog');
  await expect(viewer).toContainText('2 of 3');

  await pressButton(clientPage, 'Next photo');

  await expect(viewer).toContainText('3 of 3');
  await expect(viewer).toContainText('Lotus and moon');
});

test('a flash design created in the app can be requested', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openPortfolio(page);
  await openTab(page, 'Flash');
  await pressButton(page, 'Add a design');
  await pickFiles(page, 'Choose a picture', [getArtworkPath('dagger')]);
  await page.getByLabel('Title').fill('Dagger');
  await page.getByLabel('Size').fill('12,5');
  await page.getByLabel('Price').fill('260');
  await page.getByRole('radio', { name: '3 h' }).click();
  await pressButton(page, 'Save design');
  await expect(findText(page, '12.5 cm · 3 h')).toBeVisible();

  const request = await requestFlashDesign(clientPage, artist, 'Dagger');

  expect(request).toMatchObject({
    sizeCm: 12.5,
    suggestedDurationMin: 180,
    flashDesign: { title: 'Dagger', priceMinor: 26_000 },
  });
});

test('a one-off design is taken at confirmation and freed at cancellation', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  const { title } = await createFlashDesign(artist, 'dagger');
  const request = await requestFlashDesign(clientPage, artist, title);

  await artist.confirmRequest(request.id, '2027-06-21T09:00:00Z');

  await openSignedInApp();
  await openPortfolio(page);
  await openTab(page, 'Flash');
  const designCard = page.getByRole('button', { name: title });
  await expect(designCard).toContainText('Taken');
  await clientPage.goto(artist.publicUrl);
  await expect(clientPage.getByText('Taken')).toBeVisible();

  await artist.api.request('post', '/requests/{id}/status-changes', {
    path: { id: request.id },
    body: { to: 'cancelled' },
  });

  await expect(designCard).not.toContainText('Taken');
  await clientPage.reload();
  await expect(clientPage.getByText('Request this design')).toBeVisible();
});

test('a healed photo goes from the link of the follow-up to the portfolio', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  const request = await artist.submitRequest();
  await artist.confirmRequest(request.id, '2027-06-02T09:00:00Z');
  await server.setClock('2027-07-14T08:01:00Z');
  await clientPage.goto(
    await server.waitForLink(CLIENT_EMAIL, '/bookings/(?=\\S+/healed)'),
  );
  await submitHealedPhoto(clientPage);
  await openSignedInApp();
  await openTab(page, 'Confirmed');
  await openRequest(page);
  await expect(findText(page, 'Maya asked for a touch-up')).toBeVisible();

  await pressButton(page, 'Add to portfolio');

  await expect(findText(page, 'In your portfolio')).toBeVisible();
  expect(await listPublicCaptions(clientPage, artist)).toHaveLength(1);
});
