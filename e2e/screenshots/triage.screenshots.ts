import { findText, pressButton } from '../support/appActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { MONDAY_AT_10 } from '../support/requestActions';
import { captureLoadStates, captureScreen } from './capture';
import { submitSampleRequests } from './sampleRequests';

test('review', async ({ page, artist, openSignedInApp }) => {
  const { tom } = await submitSampleRequests(artist);
  await openSignedInApp();

  await captureLoadStates(page, 'review', /limit=100/, () =>
    pressButton(page, 'Review'),
  );
  await findText(page, 'Latex').waitFor();
  await captureScreen(page, 'review');
  await pressButton(page, 'Consultation');
  await captureScreen(page, 'review-marked');
  for (const decision of ['Decline', 'Shortlist', 'Decline', 'Decline']) {
    await pressButton(page, decision);
  }
  await captureScreen(page, 'review-extremes');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'review-end');

  await pressButton(page, 'Check and apply');
  await findText(page, 'Discard marks').waitFor();
  await captureScreen(page, 'review-summary');
  await pressButton(page, /To decline/);
  await captureScreen(page, 'review-summary-sheet');
  await pressButton(page, 'Close');
  await artist.confirmRequest(tom.id, MONDAY_AT_10);
  await pressButton(page, 'Apply 5 marks');
  await findText(page, 'Not changed').waitFor();
  await captureScreen(page, 'triage-results');
});

test('filter and selection', async ({ page, artist, openSignedInApp }) => {
  const { jonas } = await submitSampleRequests(artist);
  await artist.api.request('patch', '/requests/{id}', {
    path: { id: jonas.id },
    body: { isShortlisted: true },
  });
  await openSignedInApp();

  await pressButton(page, 'Filter and sort');
  await page.getByLabel('Size from').fill('15');
  await page.getByLabel('Size up to').fill('3');
  await pressButton(page, 'Show requests');
  await captureScreen(page, 'request-filter-validation');
  await page.getByLabel('Size up to').fill('30');
  await page.getByLabel('Placement').fill('Hand');
  await pressButton(page, /^Sort by/);
  await captureScreen(page, 'request-filter-sort');
  await page.getByRole('radio', { name: 'Largest first' }).click();
  await pressButton(page, 'Show requests');
  await findText(page, 'Nothing matches').waitFor();
  await captureScreen(page, 'requests-no-matches');
  await pressButton(page, 'Remove filter: Hand');
  await findText(page, 'Priya Nair').waitFor();
  await captureScreen(page, 'requests-filtered');

  await captureLoadStates(page, 'request-selection', /limit=100/, () =>
    pressButton(page, 'Select'),
  );
  await pressButton(page, 'All but shortlisted');
  await captureScreen(page, 'request-selection');
  await pressButton(page, 'Decline selected');
  await page.getByRole('switch').waitFor();
  await captureScreen(page, 'bulk-decline');
  await disconnectNetwork(page);
  await captureScreen(page, 'bulk-decline-offline');
});
