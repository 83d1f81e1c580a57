import type { Page } from '@playwright/test';
import { findText, pickFiles, pressButton } from './support/appActions';
import { getArtworkPath } from './support/Artist';
import { expect, test } from './support/fixtures';
import { expectPageHeading } from './support/publicPageActions';
import { openProfileEditor } from './support/studioActions';

const BIO = 'Fine-line botanicals & <ornamental> blackwork.';

async function saveProfile(page: Page): Promise<void> {
  await pressButton(page, 'Save profile');
  await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();
}

test.beforeEach(async ({ page, openSignedInApp }) => {
  await openSignedInApp();
  await openProfileEditor(page);
});

test('an unpublished profile shows "Not accepting requests"', async ({
  page,
  clientPage,
  artist,
}) => {
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(findText(page, 'Your link says')).toBeVisible();

  await clientPage.goto(artist.publicUrl);

  await expectPageHeading(clientPage, 'Not accepting requests');
});

test('the public page shows the edited profile', async ({
  page,
  clientPage,
  artist,
}) => {
  await page.getByLabel('Display name').fill('Ink & Iron');
  await page.getByLabel('Studio city').fill('Leipzig');
  await page.getByLabel('Bio').fill(BIO);
  await page.getByRole('checkbox', { name: 'Dotwork' }).click();
  await page.getByLabel('Another style').fill('Hand poke');
  await pressButton(page, 'Add a question');
  await page.getByLabel('Question', { exact: true }).fill('Does it hurt?');
  await page.getByLabel('Answer').fill('A little.');
  await page.getByLabel('Policies').fill('Over 18s only.');
  await saveProfile(page);

  await clientPage.goto(artist.publicUrl);

  await expectPageHeading(clientPage, 'Ink & Iron');
  await expect(clientPage.getByText('Leipzig')).toBeVisible();
  await expect(clientPage.getByText(BIO)).toBeVisible();
  await expect(
    clientPage.getByLabel('Styles').getByRole('listitem'),
  ).toHaveText(['Dotwork', 'Hand poke']);
  await expect(clientPage.getByRole('group')).toHaveText([
    /Does it hurt\?\s*A little\./,
    /Policies\s*Over 18s only\./,
  ]);
});

test('the public page omits the studio address', async ({
  page,
  clientPage,
  artist,
}) => {
  await page.getByLabel('Studio address').fill('21 Canal Street');
  await saveProfile(page);

  await clientPage.goto(artist.publicUrl);

  await expectPageHeading(clientPage, 'Ink Lab');
  expect(await clientPage.content()).not.toContain('Canal Street');
});

test('the public page shows a picked avatar', async ({
  page,
  clientPage,
  artist,
}) => {
  await pickFiles(page, 'Add photo', [getArtworkPath('sun')]);
  await expect(findText(page, 'Change photo')).toBeVisible();

  await clientPage.goto(artist.publicUrl);

  await expect(clientPage.locator('img.avatar')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('the preview shows unsaved edits', async ({ page }) => {
  await page.getByLabel('Display name').fill('Ink & Iron');

  await pressButton(page, 'Preview');

  await expect(page.getByRole('heading', { name: 'Ink & Iron' })).toBeVisible();
});

test('a profile draft survives a restart', async ({ page }) => {
  await page.getByLabel('Bio').fill(BIO);
  await expect(findText(page, 'Unsaved changes')).toBeVisible();

  await page.reload();
  await openProfileEditor(page);

  await expect(page.getByLabel('Bio')).toHaveValue(BIO);
});
