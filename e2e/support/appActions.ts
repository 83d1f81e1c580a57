import type { Locator, Page } from '@playwright/test';

/** Finds text on the current screen. The screens beneath it stay mounted, but hidden. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Presses a button that opens a photo or document picker, and picks `filePaths`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  filePaths: string[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(filePaths);
}
