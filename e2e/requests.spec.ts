import { findText, openTab, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import { expect, test } from './support/fixtures';
import {
  chooseRequestAction,
  createOffer,
  openRequest,
  pickFirstSlot,
} from './support/requestActions';

test('an offer lists no slot within the notice, and its pick confirms the appointment', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  await artist.api.request('put', '/availability', {
    body: {
      rules: [{ weekday: 1, startMin: 600, endMin: 1080 }],
      granularityMin: 60,
      minNoticeDays: 2,
      horizonDays: 30,
    },
  });
  const saturdayAt1230 = '2027-06-05T10:30:00Z';
  await server.setClock(saturdayAt1230);
  await page.clock.setSystemTime(saturdayAt1230);
  await artist.submitRequest();
  await openSignedInApp();

  await openRequest(page);
  await pressButton(page, 'Offer slot');
  const firstSlot = page.getByRole('checkbox').first();
  await expect(firstSlot).toHaveAccessibleName('Mon 7 Jun, 13:00');
  await firstSlot.click();
  await pressButton(page, 'Send 1 slot');
  await pickFirstSlot(clientPage, server);

  await expect(page.getByLabel('Status: Confirmed')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: 'Maya Okafor' })).toContainText(
    '13:00',
  );
});

test('an offer is sent with four taps from Requests', async ({
  page,
  server,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await openSignedInApp();

  await openRequest(page);
  await pressButton(page, 'Offer slot');
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Send 1 slot');

  await server.waitForLink(CLIENT_EMAIL, '/offers/');
  await expect(page.getByLabel('Status: Slot offered')).toBeVisible();
});

test('an offer of 73 hours ago has expired, and its request is back in Consultation', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  const { token } = await createOffer(
    artist,
    (await artist.submitRequest()).id,
  );
  await server.setClock('2027-06-04T08:00:00Z');

  await clientPage.goto(`${server.url}/offers/${token}`);

  await expect(
    clientPage.getByRole('heading', { name: 'Offer expired' }),
  ).toBeVisible();
  await openSignedInApp();
  await openTab(page, 'Consultation 1');
  await openRequest(page);
  await expect(page.getByLabel('Status: Consultation')).toBeVisible();
});

test('the artist confirms a new request manually', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await openSignedInApp();
  await openRequest(page);

  await chooseRequestAction(page, 'Confirm');
  await pressButton(page, /^Start/);
  await page.getByRole('radio', { name: '15:00' }).click();
  await pressButton(page, 'Confirm booking');

  await expect(page.getByLabel('Status: Confirmed')).toBeVisible();
  await expect(page.getByRole('button', { name: /Jun, 15:00/ })).toBeVisible();
});

test('a withdrawn offer can no longer be picked', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  const { token } = await createOffer(
    artist,
    (await artist.submitRequest()).id,
  );
  await openSignedInApp();
  await openTab(page, 'Slot offered 1');
  await openRequest(page);

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw offer');

  await expect(page.getByLabel('Status: Consultation')).toBeVisible();
  await clientPage.goto(`${server.url}/offers/${token}`);
  await expect(
    clientPage.getByRole('heading', { name: 'Offer withdrawn' }),
  ).toBeVisible();
});

test('a decline sends the edited message and keeps the reason private', async ({
  page,
  server,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await openSignedInApp();
  await openRequest(page);

  await chooseRequestAction(page, 'Decline');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Try Jo next door.');
  await page.getByLabel('Reason').fill('Not my style');
  await pressButton(page, 'Decline request');

  await expect(findText(page, 'Your reason: Not my style')).toBeVisible();
  const { body } = await server.waitForDelivery(
    CLIENT_EMAIL,
    /Try Jo next door/,
  );
  expect(body).not.toContain('Not my style');
});

test('search finds a name without its accents, in any status', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await createOffer(
    artist,
    (await artist.submitRequest({ name: 'Álvaro Novák' })).id,
  );
  await openSignedInApp();

  await page.getByRole('searchbox').fill('alvaro');

  await expect(
    page.getByRole('button', { name: 'Álvaro Novák' }),
  ).toContainText('Slot offered');
  await expect(findText(page, 'Maya Okafor')).toBeHidden();
});

test('a swipe in the viewer shows the next photo', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest({ artwork: ['moth', 'lotus'] });
  await openSignedInApp();
  await openRequest(page);
  await pressButton(page, 'Photo 1 of 2');

  await page.getByRole('slider').hover({ position: { x: 360, y: 420 } });
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 12 });
  await page.mouse.up();

  await expect(findText(page, 'Photo 2 of 2')).toBeVisible();
});
