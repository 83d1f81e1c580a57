import { findText, openTab, pressButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { captureLoadStates, captureScreen } from './capture';
import { createReplyTemplates } from './sampleReplyTemplates';

test.beforeEach(async ({ openSignedInApp, page }) => {
  await openSignedInApp();
  await openTab(page, 'Studio');
});

test('saved replies', async ({ artist, page }) => {
  await captureLoadStates(page, 'saved-replies', /\/reply-templates$/, () =>
    pressButton(page, /Saved replies/),
  );
  await findText(page, 'No saved replies yet').waitFor();
  await captureScreen(page, 'saved-replies-empty');
  await pressButton(page, 'Add a saved reply');
  await pressButton(page, 'Save');
  await captureScreen(page, 'saved-reply-editor-validation');
  await createReplyTemplates(artist);
  await page.getByRole('textbox', { name: 'Title' }).fill('Finding the studio');
  await page
    .getByRole('textbox', { name: 'Reply' })
    .fill('Ring the bell marked {artist_name}. We’re on the second floor.');
  await pressButton(page, 'Save');
  await findText(page, 'Photo of the placement').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'saved-replies');
  await pressButton(page, /^Deposit/);
  await findText(page, 'Preview').waitFor();
  await captureScreen(page, 'saved-reply-editor');
  await pressButton(page, 'Back');
  await disconnectNetwork(page);
  await captureScreen(page, 'saved-replies-offline');
});

test('automations', async ({ page }) => {
  await captureLoadStates(page, 'automations', /\/automations$/, () =>
    pressButton(page, /Automations/),
  );
  await findText(page, 'Week reminder').waitFor();
  await captureScreen(page, 'automations');
  await pressButton(page, 'Edit message: Day reminder');
  await findText(page, 'Preview').waitFor();
  await captureScreen(page, 'automation-editor');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('See you at {time}, {client_name}. Bring {price} in cash.');
  await findText(page, /can’t be filled in/).waitFor();
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'automation-editor-validation');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await disconnectNetwork(page);
  await captureScreen(page, 'automations-offline');
});
