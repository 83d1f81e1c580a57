import type { Page } from '@playwright/test';
import { fillVisibleField } from '../support/accountActions';
import { findText, openTab, pressButton } from '../support/appActions';
import { type Artist, CLIENT_EMAIL } from '../support/Artist';
import {
  confirmWithDeposit,
  openDeposits,
  PAYMENT_INSTRUCTIONS,
  recordPayment,
} from '../support/depositActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { MONDAY_AT_10, openRequest } from '../support/requestActions';
import { captureLoadStates, captureScreen } from './capture';

async function captureBilling(page: Page, name: string): Promise<void> {
  await findText(page, /^Price and deposit$/).evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, name);
}

async function createDeposits(artist: Artist): Promise<void> {
  await artist.api.request('patch', '/profile', {
    body: { paymentInstructions: PAYMENT_INSTRUCTIONS },
  });
  const due = await artist.submitRequest({ artwork: ['moth'] });
  await confirmWithDeposit(artist, due.id, MONDAY_AT_10);

  const overdue = await artist.submitRequest({
    name: 'Jonas Weber',
    email: 'jonas@example.com',
    artwork: ['fern'],
  });
  await confirmWithDeposit(artist, overdue.id, '2027-06-09T09:00:00Z', {
    depositMinor: 8_000,
    depositDueAt: '2027-05-30T16:00:00Z',
  });

  const partlyPaid = await artist.submitRequest({
    name: 'Anastasia Wilhelmina Featherstonehaugh-Cholmondeley de la Paz',
    email: 'anastasia@example.com',
  });
  await confirmWithDeposit(artist, partlyPaid.id, '2027-06-15T09:00:00Z', {
    priceMinor: 1_240_050,
    depositMinor: 250_000,
  });
  await recordPayment(artist, partlyPaid.id, {
    amountMinor: 120_050,
    note: 'Bank transfer',
  });

  const cancelled = await artist.submitRequest({
    name: 'Inés Carrillo',
    email: 'ines@example.com',
    artwork: ['dagger'],
  });
  await confirmWithDeposit(artist, cancelled.id, '2027-06-17T09:00:00Z');
  await recordPayment(artist, cancelled.id, { note: 'Cash' });
  await artist.api.request('post', '/requests/{id}/status-changes', {
    path: { id: cancelled.id },
    body: { to: 'cancelled' },
  });
  await recordPayment(artist, cancelled.id, {
    kind: 'refund',
    amountMinor: 4_000,
  });
}

test('first deposit', async ({ page, artist, openSignedInApp }) => {
  await artist.submitRequest({ artwork: ['moth'] });
  await openSignedInApp();
  await captureLoadStates(page, 'deposits', /\/v1\/deposits/, () =>
    openDeposits(page),
  );
  await findText(page, 'No deposits to collect').waitFor();
  await captureScreen(page, 'deposits-empty');
  await openTab(page, 'By month');
  await findText(page, 'Nothing recorded in June').waitFor();
  await captureScreen(page, 'deposits-ledger-empty');
  await pressButton(page, 'Payment settings');
  await captureScreen(page, 'payment-settings');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Requests');
  await openRequest(page);
  await captureBilling(page, 'billing-unused');
  await pressButton(page, /^Price and deposit/);
  await fillVisibleField(page, 'Price', '420');
  await fillVisibleField(page, 'Deposit', '1000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pricing-invalid');
  await fillVisibleField(page, 'Deposit', '100');
  await pressButton(page, 'Save');
  await findText(page, 'Not due yet').waitFor();
  await captureBilling(page, 'billing-pending');

  await pressButton(page, 'Offer slot');
  await pressButton(page, /^Price and deposit/);
  await captureBilling(page, 'pricing-in-offer');
});

test('deposits and ledger', async ({
  page,
  clientPage,
  artist,
  server,
  openSignedInApp,
}) => {
  await createDeposits(artist);
  await clientPage.goto(await server.waitForLink(CLIENT_EMAIL, '/bookings/'));
  await pressButton(clientPage, /^I.ve paid$/);
  await openSignedInApp();
  await openDeposits(page);
  await findText(page, 'Maya says it’s paid').waitFor();
  await captureScreen(page, 'deposits');

  for (const [clientName, name] of Object.entries({
    Jonas: 'billing-overdue',
    Maya: 'billing-reported',
    Anastasia: 'billing-partly-paid',
  })) {
    await pressButton(page, new RegExp(`^${clientName}`));
    await captureBilling(page, name);
    await pressButton(page, 'Back');
  }

  await openTab(page, 'By month');
  await pressButton(page, /Refund/);
  await captureScreen(page, 'payment-menu');
  await pressButton(page, 'Open booking');
  await captureBilling(page, 'billing-cancelled');
  await pressButton(page, 'Record forfeit');
  await captureScreen(page, 'payment-editor');
  await fillVisibleField(page, 'Amount', '600');
  await pressButton(page, 'Save');
  await captureScreen(page, 'payment-editor-invalid');
  await page.getByRole('radio', { name: 'All €60' }).click();
  await pressButton(page, 'Save');
  await findText(page, /^Forfeited$/).waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'deposits-ledger');

  await openTab(page, 'To collect');
  await disconnectNetwork(page);
  await captureScreen(page, 'deposits-offline');
});
