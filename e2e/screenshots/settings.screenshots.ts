import { openSettings } from '../support/accountActions';
import { findText, pressButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { captureLoadStates, captureScreen } from './capture';

test.beforeEach(async ({ page, artist, openSignedInApp }) => {
  const request = await artist.submitRequest();
  await artist.confirmRequest(request.id, '2027-06-07T12:00:00Z');
  await openSignedInApp();
  await openSettings(page);
});

test('preferences', async ({ page }) => {
  await captureScreen(page, 'settings');

  await pressButton(page, /^Clock/);
  await captureScreen(page, 'settings-clock');
  await pressButton(page, 'Close');

  await pressButton(page, /^Currency/);
  await captureScreen(page, 'currency');
  await pressButton(page, /^Currency,/);
  await captureScreen(page, 'currency-sheet');
  await page.getByRole('searchbox').fill('doubloon');
  await findText(page, 'No results').waitFor();
  await captureScreen(page, 'currency-no-results');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Time zone/);
  await pressButton(page, /^Time zone,/);
  await captureScreen(page, 'timezone-sheet');
  await page.getByRole('searchbox').fill('united states');
  await findText(page, 'Chicago').waitFor();
  await captureScreen(page, 'timezone-search');
  await page.getByRole('radio', { name: 'New York' }).click();
  await page.getByRole('searchbox').waitFor({ state: 'detached' });
  await captureScreen(page, 'timezone');
});

test('password, sign-out and deletion', async ({ page, context }) => {
  await pressButton(page, 'Change password');
  await captureScreen(page, 'password-change');
  await pressButton(page, 'Save');
  await captureScreen(page, 'password-validation');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');

  await context.setOffline(true);
  await findText(page, 'Offline').waitFor();
  await captureScreen(page, 'settings-offline');
  await context.setOffline(false);

  await captureLoadStates(page, 'account-deletion', /deletion-preview/, () =>
    pressButton(page, 'Request account deletion'),
  );
  await findText(page, 'This can’t be undone').waitFor();
  await captureScreen(page, 'account-deletion');
  await pressButton(page, 'Request account deletion');
  await captureScreen(page, 'account-deletion-confirmation');
});
