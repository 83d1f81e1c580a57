import type { Page } from '@playwright/test';
import { findText } from './appActions';

/** Takes the app offline, and resolves once it shows its banner. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await findText(page, /^Offline$/).waitFor();
}
