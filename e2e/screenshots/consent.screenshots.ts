import { findText, openTab, pressButton } from '../support/appActions';
import { CLIENT_EMAIL } from '../support/Artist';
import {
  enableConsentForm,
  openConsentScreen,
  signConsentForm,
  waitForConsentLink,
} from '../support/consentActions';
import { signInAsDemoArtist } from '../support/demoLogin';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { captureLoadStates, captureScreen } from './capture';

test('consent form editor', async ({ page, openSignedInApp }) => {
  await openSignedInApp();
  await openTab(page, 'Studio');
  await captureLoadStates(page, 'consent', /consent-form/, () =>
    pressButton(page, /^Consent form/),
  );
  await findText(page, 'Nothing signed yet').waitFor();
  await captureScreen(page, 'consent-empty');

  await pressButton(page, /^Text and health questions/);
  await captureScreen(page, 'consent-editor');
  await pressButton(page, 'Preview');
  await captureScreen(page, 'consent-preview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit text');
  await captureScreen(page, 'consent-text');
});

test('record of an underage client who deleted their data', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  const name = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen y Borbón';
  await enableConsentForm(artist);
  const request = await artist.submitRequest({ name });
  await artist.confirmRequest(request.id, '2027-06-02T09:00:00Z');
  await clientPage.goto(await waitForConsentLink(server, CLIENT_EMAIL));
  await signConsentForm(clientPage, { name, dateOfBirth: '2010-09-20' });
  await clientPage.getByRole('link', { name: 'Back to your booking' }).click();
  await clientPage.getByRole('link', { name: 'Delete my data' }).click();
  await pressButton(clientPage, /code/);
  await clientPage
    .getByRole('textbox')
    .fill(await server.waitForCode(CLIENT_EMAIL));
  await pressButton(clientPage, /^Delete/);

  await openSignedInApp();
  await openConsentScreen(page);
  await findText(page, 'Will be erased').waitFor();
  await captureScreen(page, 'consent-records-extremes');
  await captureLoadStates(page, 'consent-record', /consent-records\//, () =>
    pressButton(page, /^Maximiliane/),
  );
  await findText(page, /^Health answers/).waitFor();
  await captureScreen(page, 'consent-record-extremes');
  await disconnectNetwork(page);
  await captureScreen(page, 'consent-record-offline');
});

test.describe(() => {
  test.use({ hasDemoData: true });

  test('signed records', async ({ page, openApp }) => {
    await openApp();
    await signInAsDemoArtist(page);
    await openConsentScreen(page);
    await findText(page, 'Lena Fischer').waitFor();
    await captureScreen(page, 'consent-records');
    await pressButton(page, /^Lena Fischer/);
    await findText(page, /^Health answers/).waitFor();
    await captureScreen(page, 'consent-record');
    await page
      .getByRole('img', { name: /^Signature/ })
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'consent-record-signature');
  });
});
