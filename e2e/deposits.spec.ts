import { fillVisibleField } from './support/accountActions';
import { findText, openTab, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import {
  confirmWithDeposit,
  expectFigures,
  openDeposits,
  PAYMENT_INSTRUCTIONS,
  recordPayment,
} from './support/depositActions';
import { expect, test } from './support/fixtures';
import {
  MONDAY_AT_10,
  openRequest,
  pickFirstSlot,
} from './support/requestActions';

const AFTER_DEPOSIT_TERM = '2027-06-03T08:00:00Z';

test('an offered deposit is reported, recorded and deducted from the balance', async ({
  page,
  clientPage,
  artist,
  server,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await openSignedInApp();

  await test.step('the artist offers a slot with a price and a deposit', async () => {
    await openRequest(page);
    await pressButton(page, 'Offer slot');
    await page.getByRole('checkbox').first().click();
    await pressButton(page, /^Price and deposit/);
    await fillVisibleField(page, 'Price', '420');
    await fillVisibleField(page, 'Deposit', '100');
    await pressButton(page, /^Add payment instructions/);
    await fillVisibleField(page, 'How clients pay you', PAYMENT_INSTRUCTIONS);
    await pressButton(page, 'Save');
    await pressButton(page, 'Send 1 slot');
  });

  await test.step('the client picks the slot and reports the deposit', async () => {
    await pickFirstSlot(clientPage, server);
    await clientPage.goto(await server.waitForLink(CLIENT_EMAIL, '/bookings/'));
    await expect(
      clientPage.getByText(PAYMENT_INSTRUCTIONS, { exact: true }),
    ).toBeVisible();
    await pressButton(clientPage, /^I.ve paid$/);
  });

  await expect(findText(page, 'Maya says it’s paid')).toBeVisible();
  await pressButton(page, 'Mark received');

  await expectFigures(page, ['Paid, €100', 'Balance, €320']);
  await clientPage.reload();
  await expect(
    clientPage.getByText('€100 paid · €320 left to pay'),
  ).toBeVisible();
});

test.describe('an overdue deposit', () => {
  test.beforeEach(async ({ page, artist, server, openSignedInApp }) => {
    const request = await artist.submitRequest();
    await confirmWithDeposit(artist, request.id, MONDAY_AT_10);
    await server.setClock(AFTER_DEPOSIT_TERM);
    await openSignedInApp();
    await openDeposits(page);
    await expectFigures(page, ['Overdue, €100']);
  });

  test('Remind messages the client once', async ({ page, server }) => {
    await pressButton(page, 'Remind');

    await server.waitForDelivery(CLIENT_EMAIL, /your deposit: €100 was due/);
    await expect(findText(page, /^Reminded Thu 3 Jun/)).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Remind', exact: true }),
    ).toBeDisabled();
  });

  test('Cancel cancels the booking and clears the deposit', async ({
    page,
    server,
  }) => {
    await pressButton(page, 'Cancel Maya’s booking');
    await pressButton(page, 'Cancel booking');

    await expect(findText(page, 'No deposits to collect')).toBeVisible();
    await server.waitForDelivery(CLIENT_EMAIL, /cancel/);
  });

  test('Mark received moves it to the total of the month', async ({ page }) => {
    await pressButton(page, 'Mark received');

    await expectFigures(page, ['Overdue, €0', 'Paid in Jun, €100']);
  });
});

test.describe('a paid deposit', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    const request = await artist.submitRequest();
    await confirmWithDeposit(artist, request.id, MONDAY_AT_10);
    await recordPayment(artist, request.id);
    await openSignedInApp();
    await openTab(page, 'Confirmed');
    await openRequest(page);
  });

  test('a refund and a forfeit reach the totals of the month', async ({
    page,
  }) => {
    for (const [kind, amount] of Object.entries({
      Refund: '39,50',
      Forfeit: '60.50',
    })) {
      await pressButton(page, 'Payment, refund or forfeit');
      await page.getByRole('radio', { name: kind }).click();
      await fillVisibleField(page, 'Amount', amount);
      await pressButton(page, 'Save');
    }
    await expectFigures(page, ['Paid, €0']);
    await pressButton(page, 'Back');
    await openDeposits(page);
    await openTab(page, 'By month');

    await expectFigures(page, [
      'Received, €100',
      'Refunded, €39.50',
      'Forfeited, €60.50',
    ]);
  });

  test('removing its payment makes it due again', async ({ page }) => {
    await pressButton(page, /\+€100/);
    await pressButton(page, /^Remove entry/);
    await pressButton(page, 'Remove');

    await expectFigures(page, ['Balance, €420']);
    await expect(findText(page, /^Due Thu 3 Jun/)).toBeVisible();
  });
});
