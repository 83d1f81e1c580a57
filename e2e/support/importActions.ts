import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { fillVisibleField } from './accountActions';
import { openTab, pickFiles, pressButton } from './appActions';

/**
 * Has a byte-order mark, semicolons, a title row, empty rows, ambiguous dates, a national phone
 * number, a past booking, and an invalid email address in row 7.
 */
export const BOOKINGS_CSV_PATH = path.resolve('e2e/testdata/bookings.csv');

/** Has a merged title row, empty rows, and cells formatted as dates, times and amounts. */
export const BOOKINGS_XLSX_PATH = path.resolve('e2e/testdata/bookings.xlsx');

export async function uploadSpreadsheet(
  page: Page,
  filePath: string,
): Promise<void> {
  await openTab(page, 'Clients');
  await pressButton(page, 'Import a spreadsheet');
  await pickFiles(page, 'Choose a file', [filePath]);
}

/** Uploads the file at BOOKINGS_CSV_PATH, and answers both questions. */
export async function openImportPreview(page: Page): Promise<void> {
  await uploadSpreadsheet(page, BOOKINGS_CSV_PATH);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: '7 August' }).click();
  await pressButton(page, 'Continue');
  await fillVisibleField(page, 'Country code', '+49');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
}
