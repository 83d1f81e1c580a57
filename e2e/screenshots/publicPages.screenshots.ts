import type { Page } from '@playwright/test';
import { testPublicPageStates } from '../support/publicPageStates';
import { capturePage } from './capture';

/** A full-page screenshot does not scroll, so it would not trigger lazy loading. */
async function loadLazyImages(page: Page): Promise<void> {
  await page.evaluate(() =>
    Promise.allSettled(
      Array.from(document.images, image => {
        image.loading = 'eager';
        return image.decode();
      }),
    ),
  );
}

testPublicPageStates(async (page, stateName) => {
  await loadLazyImages(page);
  await capturePage(page, `public-${stateName}`);
});
