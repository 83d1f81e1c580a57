import { findText, openTab, pressButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import {
  chooseRequestAction,
  createOffer,
  MONDAY_AT_10,
  openRequest,
} from '../support/requestActions';
import { captureLoadStates, captureScreen } from './capture';
import { LONG_NAME, submitSampleRequests } from './sampleRequests';

test('request list', async ({ page, artist, openSignedInApp }) => {
  await captureLoadStates(page, 'requests', /\/requests\?/, openSignedInApp);
  await findText(page, 'Get ready').waitFor();
  await captureScreen(page, 'requests-first-use');

  await submitSampleRequests(artist);
  await findText(page, 'Maya Okafor').waitFor();
  await captureScreen(page, 'requests');
  await openTab(page, 'Confirmed');
  await findText(page, 'Nothing confirmed').waitFor();
  await captureScreen(page, 'requests-empty-tab');

  await page.getByRole('searchbox').fill('ok');
  await findText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'requests-search');
  await page.getByRole('searchbox').fill('Zoltan');
  await findText(page, 'No results').waitFor();
  await captureScreen(page, 'requests-no-results');

  await pressButton(page, 'Clear search');
  await openTab(page, 'New');
  await openRequest(page);
  await findText(page, 'Latex').waitFor();
  await disconnectNetwork(page);
  await captureScreen(page, 'request-detail-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'requests-offline');
});

test('request detail', async ({ page, artist, openSignedInApp }) => {
  await submitSampleRequests(artist);
  await openSignedInApp();

  await captureLoadStates(page, 'request-detail', /\/requests\/[\w-]+$/, () =>
    openRequest(page),
  );
  await findText(page, 'Latex').waitFor();
  await captureScreen(page, 'request-detail');
  await pressButton(page, 'Photo 1 of 3');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'request-detail-menu');

  await pressButton(page, 'Decline');
  await page.getByLabel('Reason').fill('Too close to a piece I just did');
  await captureScreen(page, 'request-decline');
  await page.getByRole('textbox', { name: 'Message' }).clear();
  await pressButton(page, 'Decline request');
  await captureScreen(page, 'request-decline-validation');
  await page.getByRole('switch').click();
  await pressButton(page, 'Decline request');
  await findText(page, 'Your reason').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'request-detail-declined');

  await pressButton(page, 'Back');
  await openRequest(page, LONG_NAME);
  await findText(page, 'History').waitFor();
  await captureScreen(page, 'request-detail-extremes');
});

test('request detail in later stages', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  const { ines, priya } = await submitSampleRequests(artist);
  await createOffer(artist, ines.id, [MONDAY_AT_10, '2027-06-10T12:00:00Z']);
  await artist.confirmRequest(priya.id, '2027-06-15T09:00:00Z');
  const design = await artist.api.request('post', '/flash-designs', {
    body: {
      imageId: (await artist.uploadArtwork('sun')).id,
      title: 'Sun and moon',
      sizeCm: 9,
      priceMinor: 18000,
      durationMin: 90,
      isRepeatable: false,
    },
  });
  await clientPage.goto(`${artist.publicUrl}/book?flashDesignId=${design.id}`);
  await clientPage.getByLabel('Ankle').check();
  await clientPage.getByRole('textbox', { name: 'Name' }).fill('Noor Haddad');
  await clientPage.getByRole('radio', { name: 'Email' }).check();
  await clientPage
    .getByRole('textbox', { name: 'Email' })
    .fill('noor@example.com');
  await pressButton(clientPage, 'Send request');
  await openSignedInApp();

  await openRequest(page, 'Noor Haddad');
  await findText(page, 'History').waitFor();
  await captureScreen(page, 'request-detail-flash');

  await pressButton(page, 'Back');
  await openTab(page, 'Slot offered');
  await openRequest(page, 'Inés Carrillo');
  await findText(page, 'Expires').waitFor();
  await captureScreen(page, 'request-detail-offered');
  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'request-detail-withdraw');
  await pressButton(page, 'Keep offer');

  await pressButton(page, 'Back');
  await openTab(page, 'Confirmed');
  await openRequest(page, 'Priya Nair');
  await findText(page, 'History').waitFor();
  await captureScreen(page, 'request-detail-confirmed');
  await findText(page, 'Request received').scrollIntoViewIfNeeded();
  await captureScreen(page, 'request-detail-history');
  await chooseRequestAction(page, 'Offer slot');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'offer-slot-further-appointment');
  await pressButton(page, 'Back');
  await pressButton(page, 'More for this appointment');
  await pressButton(page, 'Offer new dates');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'offer-slot-new-dates');
  await pressButton(page, 'Back');
  await chooseRequestAction(page, 'Cancel booking');
  await page.getByRole('switch').waitFor();
  await captureScreen(page, 'request-cancel');
  await pressButton(page, 'Back');
  await chooseRequestAction(page, 'Mark completed');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'request-detail-complete');
  await pressButton(page, 'Mark completed');
  await page.getByLabel('Status: Completed').waitFor();
  await pressButton(page, 'More actions');
  await captureScreen(page, 'request-detail-completed');
});

test('offer slot', async ({ page, artist, openSignedInApp }) => {
  const { ines, priya } = await submitSampleRequests(artist);
  await createOffer(artist, ines.id, ['2027-06-03T12:00:00Z']);
  await artist.confirmRequest(priya.id, '2027-06-04T08:00:00Z', 180);
  await openSignedInApp();
  await openRequest(page);

  await captureLoadStates(page, 'offer-slot', /\/slots\?/, () =>
    pressButton(page, 'Offer slot'),
  );
  await page.getByRole('radio', { name: '3 h' }).click();
  await page.getByRole('checkbox', { name: 'Thu 3 Jun, 11:00' }).click();
  await page.getByRole('checkbox', { name: 'Fri 4 Jun, 14:00' }).click();
  await captureScreen(page, 'offer-slot');

  await pressButton(page, /Price and deposit/);
  await page.getByRole('textbox', { name: 'Price' }).fill('420');
  await page.getByRole('textbox', { name: 'Deposit' }).fill('500');
  await pressButton(page, 'Send 2 slots');
  await captureScreen(page, 'offer-slot-validation');
  await page.getByRole('textbox', { name: 'Deposit' }).fill('100');
  await pressButton(page, /Price and deposit/);

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('radio', { name: '12 h' }).click();
  await findText(page, 'No free slots').waitFor();
  await captureScreen(page, 'offer-slot-empty');

  await page.getByRole('radio', { name: '3 h' }).click();
  await page.getByRole('checkbox').first().waitFor();
  await disconnectNetwork(page);
  await captureScreen(page, 'offer-slot-offline');
});
