import type { Page } from '@playwright/test';
import { listAnswerPhotos } from '../src/domain/requestContent';
import { pressButton } from './support/appActions';
import type { Artist } from './support/Artist';
import { expect, test } from './support/fixtures';
import {
  attachArtwork,
  fillRequestForm,
  getLatestRequest,
  sendRequestForm,
} from './support/publicPageActions';

const PHOTO_FIELD_LABEL = 'Reference images';

function findPreviews(page: Page) {
  return page.getByRole('img', { name: 'Your attachment' });
}

async function countStoredPhotos(artist: Artist): Promise<number> {
  const { answers } = await getLatestRequest(artist);
  return answers.flatMap(listAnswerPhotos).length;
}

async function createPng(
  page: Page,
  size: { width: number; height: number },
): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    canvasSize =>
      Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  return Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
}

test.beforeEach(async ({ page, artist }) => {
  await page.goto(`${artist.publicUrl}/book`);
});

test('resubmitting hides the previous validation alert', async ({ page }) => {
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toContainText('Not sent yet');
  await fillRequestForm(page);
  await page.context().setOffline(true);

  await pressButton(page, 'Send request');

  await expect(page.getByRole('alert')).toHaveText([/That didn’t send/]);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the form creates a request', async ({ page, artist }) => {
    await fillRequestForm(page);

    await sendRequestForm(page);

    expect(await getLatestRequest(artist)).toMatchObject({
      clientName: 'Maya Okafor',
      idea: 'Luna moth',
      placement: 'Sternum',
      sizeCm: 12.5,
    });
  });

  test('a refused form keeps its answers and photos', async ({
    page,
    artist,
  }) => {
    await fillRequestForm(page);
    await attachArtwork(page, PHOTO_FIELD_LABEL, ['moth', 'fern']);
    await page.getByLabel('Size in cm').clear();
    await pressButton(page, 'Send request');
    await expect(page.getByRole('alert')).toContainText('Not sent yet');

    await page.getByLabel('Size in cm').fill('9');
    await sendRequestForm(page);

    expect(await countStoredPhotos(artist)).toBe(2);
  });

  test('choosing WhatsApp shows its fields instead of the email field', async ({
    page,
  }) => {
    await page.getByRole('radio', { name: 'WhatsApp' }).check();

    await expect(page.getByLabel('WhatsApp number')).toBeVisible();
    await expect(page.getByLabel('Email address')).toBeHidden();
  });
});

test.describe('photos', () => {
  test('the form sends the previewed photos', async ({ page, artist }) => {
    await fillRequestForm(page);
    await attachArtwork(page, PHOTO_FIELD_LABEL, ['moth', 'fern']);
    await expect(findPreviews(page)).toHaveCount(2);
    await attachArtwork(page, PHOTO_FIELD_LABEL, ['lotus']);
    await expect(findPreviews(page)).toHaveCount(3);
    await page.getByLabel('Remove photo').first().click();

    await sendRequestForm(page);

    expect(await countStoredPhotos(artist)).toBe(2);
  });

  test('a large photo is downscaled to a JPEG before upload', async ({
    page,
  }) => {
    const input = page.getByLabel(PHOTO_FIELD_LABEL);

    await input.setInputFiles({
      name: 'large.png',
      mimeType: 'image/png',
      buffer: await createPng(page, { width: 4000, height: 3000 }),
    });

    await expect(findPreviews(page)).toHaveJSProperty('naturalWidth', 1600);
    await expect(findPreviews(page)).toHaveJSProperty('naturalHeight', 1200);
    await expect(input).toHaveJSProperty('files.0.type', 'image/jpeg');
  });

  test('a sixth photo is refused with the limit', async ({ page }) => {
    await attachArtwork(page, PHOTO_FIELD_LABEL, [
      'moth',
      'fern',
      'lotus',
      'sun',
      'dagger',
      'daisies',
    ]);

    await expect(page.getByRole('status')).toContainText('up to 5 photos');
    await expect(findPreviews(page)).toHaveCount(5);
  });

  test('an undecodable file is refused by name', async ({ page }) => {
    await page.getByLabel(PHOTO_FIELD_LABEL).setInputFiles({
      name: 'sketch.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF-1.7'),
    });

    await expect(page.getByRole('status')).toContainText('sketch.pdf');
    await expect(findPreviews(page)).toHaveCount(0);
  });

  test('photos survive a failed connection', async ({ page, artist }) => {
    await fillRequestForm(page);
    await attachArtwork(page, PHOTO_FIELD_LABEL, ['moth']);
    await page.context().setOffline(true);
    await pressButton(page, 'Send request');
    await expect(page.getByRole('alert')).toContainText('That didn’t send');

    await page.context().setOffline(false);
    await sendRequestForm(page);

    expect(await countStoredPhotos(artist)).toBe(1);
  });
});

test.describe('the local draft', () => {
  test.beforeEach(({ page }) => fillRequestForm(page));

  test('is restored after a reload', async ({ page }) => {
    await page.goto(page.url());

    await expect(page.getByLabel('Describe your idea')).toHaveValue(
      'Luna moth',
    );
    await expect(page.getByLabel('Sternum')).toBeChecked();
    await expect(page.getByLabel('Your name')).toHaveValue('Maya Okafor');
  });

  test('is deleted after submission', async ({ page, artist }) => {
    await sendRequestForm(page);

    await page.goto(`${artist.publicUrl}/book`);

    await expect(page.getByLabel('Describe your idea')).toBeEmpty();
  });

  test('expires after a week', async ({ page }) => {
    await page.clock.setFixedTime(Date.now() + 8 * 24 * 60 * 60 * 1000);

    await page.goto(page.url());

    await expect(page.getByLabel('Describe your idea')).toBeEmpty();
  });
});
