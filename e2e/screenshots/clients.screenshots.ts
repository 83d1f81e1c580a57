import assert from 'node:assert';
import axios from 'axios';
import type { Schema } from '../../src/domain/schema';
import { fillVisibleField } from '../support/accountActions';
import { findText, openTab, pressButton } from '../support/appActions';
import { CLIENT_EMAIL } from '../support/Artist';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { MONDAY_AT_10 } from '../support/requestActions';
import { captureLoadStates, captureScreen } from './capture';

const CLIENTS: Schema<'ClientInput'>[] = [
  { name: 'Álvaro Novák', email: 'alvaro@example.com' },
  {
    name: 'Anastasia Wilhelmina Featherstonehaugh-Cholmondeley de la Paz',
    email: 'anastasia.featherstonehaugh.cholmondeley@example.com',
  },
  { name: 'Arjun Rao', whatsappNumber: '+447400123456' },
  { name: 'Inés Carrillo', email: 'ines@example.com', allergies: 'Red ink' },
  { name: 'Jonas Weber' },
  { name: 'Priya Nair', email: 'priya@example.com' },
  { name: 'Tom Lindqvist', email: 'tom@example.com' },
];

test('first client', async ({ page, openSignedInApp }) => {
  await openSignedInApp();
  await captureLoadStates(page, 'clients', /\/v1\/clients/, () =>
    openTab(page, 'Clients'),
  );
  await findText(page, 'No clients yet').waitFor();
  await captureScreen(page, 'clients-empty');

  await pressButton(page, 'Add client');
  await captureScreen(page, 'client-new');
  await fillVisibleField(page, 'Name', 'Lena Fischer');
  await fillVisibleField(page, 'WhatsApp number', '0151 12345678');
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'client-new-invalid');

  await fillVisibleField(page, 'WhatsApp number', '');
  await pressButton(page, 'Save');
  await findText(page, 'No requests or bookings yet.').waitFor();
  await captureScreen(page, 'client-detail-empty');
});

test('client list and detail', async ({
  page,
  artist,
  server,
  openSignedInApp,
}) => {
  for (const body of CLIENTS) {
    await artist.api.request('post', '/clients', { body });
  }
  const pastRequest = await artist.submitRequest({
    answers: { idea: 'A small lotus' },
    artwork: ['lotus'],
  });
  const { appointments } = await artist.confirmRequest(
    pastRequest.id,
    '2027-05-20T10:00:00Z',
  );
  for (const { id } of appointments) {
    await artist.api.request('post', '/appointments/{id}/status-changes', {
      path: { id },
      body: { to: 'cancelled', isNoShow: true },
    });
  }
  const request = await artist.submitRequest({ artwork: ['moth'] });
  await artist.confirmRequest(request.id, MONDAY_AT_10);
  await artist.api.request('patch', '/clients/{id}', {
    path: { id: request.clientId },
    body: {
      whatsappNumber: '+4915112345678',
      hasWhatsappConsent: true,
      allergies: 'Latex',
      notes:
        'Prefers mornings and needs a break every hour. Planning a half sleeve next year.',
    },
  });
  await openSignedInApp();
  await openTab(page, 'Clients');
  await findText(page, 'Arjun Rao').waitFor();
  await captureScreen(page, 'clients');

  await page.getByRole('searchbox', { name: 'Search by name' }).fill('Zoe');
  await findText(page, /^No results/).waitFor();
  await captureScreen(page, 'clients-no-results');
  await pressButton(page, 'Clear search');

  await pressButton(page, /^Anastasia/);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'client-menu');
  await pressButton(page, 'Block client');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'client-block');
  await pressButton(page, 'Block client');
  await findText(page, /^Blocked$/).waitFor();
  await captureScreen(page, 'client-detail-blocked');
  await pressButton(page, 'Back');
  await page.getByRole('status').waitFor({ state: 'hidden' });

  await captureLoadStates(page, 'client-detail', /\/v1\/clients\//, () =>
    pressButton(page, /maya@example.com/),
  );
  await findText(page, 'A small lotus').waitFor();
  await captureScreen(page, 'client-detail');
  await pressButton(page, 'Edit notes and allergies');
  await captureScreen(page, 'client-notes');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit contact');
  await captureScreen(page, 'client-contact');
  await fillVisibleField(page, 'Email', 'maya.okafor@example.com');
  await captureScreen(page, 'client-contact-replaced');
  await fillVisibleField(page, 'Email', 'maya@example.com');
  await pressButton(page, 'Back');
  await findText(page, 'A small lotus').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-history');
  await pressButton(page, 'New booking');
  await pressButton(page, /^Maya Okafor/);
  await findText(page, 'Choose a client').waitFor();
  await captureScreen(page, 'client-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete client');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'client-delete');
  await pressButton(page, 'Cancel');

  const { unsubscribeUrl } = await server.waitForDelivery(
    CLIENT_EMAIL,
    /bookings/,
  );
  assert(unsubscribeUrl);
  await axios.post(unsubscribeUrl, 'List-Unsubscribe=One-Click');
  await findText(page, 'Opted out of messages').scrollIntoViewIfNeeded();
  await captureScreen(page, 'client-detail-opted-out');

  await disconnectNetwork(page);
  await captureScreen(page, 'client-detail-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'clients-offline');
});
