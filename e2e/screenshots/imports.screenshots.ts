import { fillVisibleField } from '../support/accountActions';
import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from '../support/appActions';
import { getArtworkPath } from '../support/Artist';
import { test } from '../support/fixtures';
import { BOOKINGS_CSV_PATH, openImportPreview } from '../support/importActions';
import { captureScreen } from './capture';

test('import', async ({ page, openSignedInApp }) => {
  await openSignedInApp();
  await openTab(page, 'Clients');
  await pressButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'import');
  await pickFiles(page, 'Choose a file', [getArtworkPath('moth')]);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-refused');

  await pickFiles(page, 'Choose a file', [BOOKINGS_CSV_PATH]);
  await findText(page, 'Check the columns').waitFor();
  await captureScreen(page, 'import-mapping');
  await pressButton(page, /^Found me on/);
  await captureScreen(page, 'import-field-sheet');
  await page.getByRole('radio', { name: 'Private notes' }).click();
  await pressButton(page, 'Continue');

  await page.getByRole('radio', { name: '7 August' }).click();
  await captureScreen(page, 'import-date-order');
  await pressButton(page, 'Continue');
  await fillVisibleField(page, 'Country code', '+999');
  await pressButton(page, 'Continue');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-calling-code-invalid');
  await fillVisibleField(page, 'Country code', '+49');
  await captureScreen(page, 'import-calling-code');
  await pressButton(page, 'Continue');

  await findText(page, 'Row 7').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Import');
  await findText(page, 'Import finished').waitFor();
  await captureScreen(page, 'import-result');

  await pressButton(page, 'See your clients');
  await openImportPreview(page);
  await captureScreen(page, 'import-preview-repeated');
});
