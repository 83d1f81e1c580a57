import { readFileSync } from 'node:fs';
import { openSettings } from './support/accountActions';
import { findText, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import { openCalendarDay } from './support/calendarActions';
import { expectFigures } from './support/depositActions';
import { expect, test } from './support/fixtures';
import {
  BOOKINGS_XLSX_PATH,
  openImportPreview,
  uploadSpreadsheet,
} from './support/importActions';

/** Just after the week reminder of the booking on 7 August is due. */
const WEEK_REMINDER_TIME = '2027-07-31T08:01:00Z';

test.describe('importing an untidy CSV file', () => {
  test.beforeEach(async ({ page, openSignedInApp }) => {
    await openSignedInApp();
    await openImportPreview(page);
  });

  test('normalises contacts, dates and amounts', async ({ page }) => {
    await expect(findText(page, CLIENT_EMAIL)).toHaveText(
      'maya@example.com · +4915112345678 Sat 7 Aug, 14:30 · 2 h €1,200.50 · €100 deposit paid',
    );
  });

  test('reports an invalid row by number and cause', async ({ page }) => {
    await expect(findText(page, 'Row 7')).toBeVisible();
    await expect(findText(page, /ines@.*email address/)).toBeVisible();
  });

  test('adds nothing the second time', async ({ page, artist }) => {
    await pressButton(page, 'Import');
    await expect(findText(page, 'Import finished')).toBeVisible();
    await expectFigures(page, ['New clients, 4', 'Bookings, 2']);
    await pressButton(page, 'See your clients');
    await expect(findText(page, 'Priya Nair')).toBeVisible();

    await openImportPreview(page);
    await pressButton(page, 'Import');

    await expect(findText(page, 'No new clients or bookings')).toBeVisible();
    const { items } = await artist.api.request('get', '/clients', {});
    expect(items.map(client => [client.name, client.requestCount])).toEqual([
      ['Jonas Weber', 1],
      ['Maya Okafor', 1],
      ['Priya Nair', 0],
      ['Tom Lindqvist', 0],
    ]);
  });

  test('sends nothing by default', async ({ page, server }) => {
    await pressButton(page, 'Import');
    await expect(findText(page, 'Import finished')).toBeVisible();

    await server.setClock(WEEK_REMINDER_TIME);

    expect(await server.listDeliveries(CLIENT_EMAIL)).toEqual([]);
  });

  test('sends only the reminder when reminders are on', async ({
    page,
    server,
  }) => {
    await page.getByRole('switch', { name: 'Send reminders' }).click();
    await pressButton(page, 'Import');
    await expect(findText(page, 'Import finished')).toBeVisible();

    await server.setClock(WEEK_REMINDER_TIME);

    expect(await server.listDeliveries(CLIENT_EMAIL)).toMatchObject([
      { body: expect.stringContaining('week') },
    ]);
  });
});

test('an XLSX file with date and time cells fills the calendar', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await uploadSpreadsheet(page, BOOKINGS_XLSX_PATH);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import');
  await pressButton(page, 'See your clients');

  await openCalendarDay(page, 'Monday 7');

  await expect(
    page.getByRole('button', { name: '14:30 17:30 Maya Okafor Tattoo Ready' }),
  ).toBeVisible();
});

test('the export downloads a ZIP with spreadsheets and photos', async ({
  page,
  context,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest({ artwork: ['moth'] });
  await openSignedInApp();
  await openSettings(page);

  const [download] = await Promise.all([
    context.waitForEvent('download'),
    pressButton(page, /^Export everything/),
  ]);

  const archive = readFileSync(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(archive).toMatch(/^PK/);
  expect(archive).toContain('clients.csv');
  expect(archive).toMatch(/photos\/[\w-]+\.jpg/);
});
