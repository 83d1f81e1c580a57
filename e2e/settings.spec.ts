import { openSettings, pickTimezone } from './support/accountActions';
import { findText, openTab, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';

/** Today at 16:00 in Berlin, and 10:00 in New York. */
const START_AT = '2027-06-01T14:00:00Z';

test.beforeEach(async ({ page, artist, openSignedInApp }) => {
  const request = await artist.submitRequest();
  await artist.confirmRequest(request.id, START_AT);
  await openSignedInApp();
  await openSettings(page);
});

test('appointments keep their instants when the time zone changes', async ({
  page,
}) => {
  await pressButton(page, /^Time zone/);
  await pickTimezone(page, 'New York');
  await expect(findText(page, 'Your appointments don’t move')).toBeVisible();

  await pressButton(page, 'Save');

  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await expect(page.getByRole('button', { name: /Maya Okafor/ })).toContainText(
    '10:00',
  );
});

test('the calendar follows the clock format', async ({ page }) => {
  await pressButton(page, /^Clock/);

  await page.getByRole('radio', { name: '12-hour' }).click();

  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await expect(page.getByRole('button', { name: /Maya Okafor/ })).toContainText(
    '4:00 PM',
  );
});
