import { findText, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';

test('200 requests are decided at one tap each, and 165 are declined in one action', async ({
  page,
  server,
  artist,
  openSignedInApp,
}) => {
  test.slow();
  const decisions = [
    ...Array<string>(20).fill('Shortlist'),
    ...Array<string>(15).fill('Consultation'),
    ...Array<string>(165).fill('Decline'),
  ];
  // The newest request is reviewed first.
  for (let index = decisions.length - 1; index >= 0; index--) {
    await artist.submitRequest({
      name: `Client${index} Weber`,
      email: `client${index}@example.com`,
    });
  }
  await openSignedInApp();
  await pressButton(page, 'Review');
  await findText(page, '0 of 200 marked').waitFor();

  for (const decision of decisions) {
    await page.getByLabel(decision, { exact: true }).last().click();
  }
  await pressButton(page, 'Check and apply');
  await pressButton(page, 'Apply 200 marks');

  await expect(findText(page, '200 requests updated')).toBeVisible();
  await expect(findText(page, 'on its way to 165 clients')).toBeVisible();
  await server.waitForDelivery(
    'client199@example.com',
    /Hi Client199, thank you for thinking of me/,
  );
  await pressButton(page, 'Done');
  for (const name of ['New 20', 'Consultation 15', 'Declined/Cancelled 165']) {
    await expect(page.getByRole('tab', { name, exact: true })).toBeVisible();
  }
});

test('marks survive a restart of the app', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest({ name: 'Jonas Weber' });
  await artist.submitRequest();
  await openSignedInApp();
  await pressButton(page, 'Review');
  await pressButton(page, 'Decline');

  await page.reload();
  await pressButton(page, 'Continue review');

  await expect(findText(page, 'To decline: Maya')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Jonas Weber' }),
  ).toBeVisible();
});

test('declining a selection reports the outcome of each request', async ({
  page,
  server,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest({
    name: 'Jonas Weber',
    email: 'jonas@example.com',
  });
  const mayaRequest = await artist.submitRequest();
  await openSignedInApp();
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Decline selected');
  await artist.confirmRequest(mayaRequest.id, '2027-06-07T08:00:00Z');

  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Sorry {client_name}, my books are full.');
  await pressButton(page, 'Decline 2 requests');

  await expect(page.getByRole('button', { name: 'Jonas Weber' })).toContainText(
    'Declined',
  );
  await expect(page.getByRole('button', { name: 'Maya Okafor' })).toContainText(
    'Not changed',
  );
  await server.waitForDelivery(
    'jonas@example.com',
    /Sorry Jonas, my books are full/,
  );
});

test('requests are filtered by placement and size, and sorted by size', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  for (const [name, placement, size] of [
    ['Ada Weber', 'Forearm', '30'],
    ['Ben Weber', 'Upper arm', '12'],
    ['Cleo Weber', 'Forearm', '5'],
    ['Dev Weber', 'Calf', '20'],
  ]) {
    await artist.submitRequest({ name, answers: { placement, size } });
  }
  await openSignedInApp();

  await pressButton(page, 'Filter and sort');
  await page.getByLabel('Placement').fill('arm');
  await page.getByLabel('Size from').fill('10');
  await pressButton(page, /^Sort by/);
  await page.getByRole('radio', { name: 'Largest first' }).click();
  await pressButton(page, 'Show requests');

  await expect(findText(page, /Weber/)).toHaveText(['Ada Weber', 'Ben Weber']);
});
