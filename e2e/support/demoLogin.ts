import type { Page } from '@playwright/test';
import { pressButton } from './appActions';

/** Signs in with the test login of server/dev/demo. It needs `hasDemoData`. */
export async function signInAsDemoArtist(page: Page): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill('demo@example.com');
  await page.getByLabel('Password', { exact: true }).fill('needlebook-demo');
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Studio' }).waitFor();
}
