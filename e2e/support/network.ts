import type { Page } from '@playwright/test';
import { findText } from './appActions';

/** Takes the app offline, and resolves once it shows its banner. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  // NetInfo listens for this event only, which Chromium's offline emulation does not always fire.
  await page.evaluate(
    'navigator.connection.dispatchEvent(new Event("change"))',
  );
  await findText(page, /^Offline$/).waitFor();
}
