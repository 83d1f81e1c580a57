import assert from 'node:assert';
import { pressButton } from '../support/appActions';
import { ARTIST_CREDENTIALS, CLIENT_EMAIL } from '../support/Artist';
import { enableConsentForm } from '../support/consentActions';
import { test as base } from '../support/fixtures';
import { fillProfile, updateIntake } from '../support/profileData';
import {
  confirmWaitlistEntry,
  submitWaitlistForm,
} from '../support/publicPageActions';
import {
  changeStatus,
  createBooking,
  createOfferUrl,
  sendSketch,
} from '../support/publicPageStates/bookingData';
import { capturePage } from './capture';

interface Fixtures {
  /** Saves the newest email to `recipient` whose body matches. */
  captureEmail(
    name: string,
    bodyPattern: RegExp,
    recipient?: string,
  ): Promise<void>;
}

const test = base.extend<Fixtures>({
  captureEmail: ({ page, server }, provide) =>
    provide(async (name, bodyPattern, recipient = CLIENT_EMAIL) => {
      const { id } = await server.waitForDelivery(recipient, bodyPattern);
      await page.goto(`${server.url}/dev/inbox/messages/${id}/html`);
      await capturePage(page, `email-${name}`);
    }),
});

test.beforeEach(({ artist }) => fillProfile(artist));

test('emails of a booking', async ({ artist, captureEmail }) => {
  const { id } = await artist.submitRequest();
  await captureEmail('receipt', /Your booking/);
  await sendSketch(artist, id);
  await captureEmail('chat', /first sketch/);
  await createOfferUrl(artist, id, [
    '2027-06-14T09:00:00Z',
    '2027-06-17T12:00:00Z',
  ]);
  await captureEmail('offer', /\/offers\//);

  const { appointments } = await artist.confirmRequest(
    id,
    '2027-06-15T09:00:00Z',
  );
  await captureEmail('confirmation', /15 June/);
  await artist.api.request('post', '/requests/{id}/deposit-reminders', {
    path: { id },
    body: {},
  });
  await captureEmail('deposit-reminder', /reminder/i);
  assert(appointments[0]);
  await artist.api.request('patch', '/appointments/{id}', {
    path: { id: appointments[0].id },
    body: { startAt: '2027-06-21T09:00:00Z', endAt: '2027-06-21T12:00:00Z' },
  });
  await captureEmail('reschedule', /21 June/);
  await changeStatus(artist, id, 'cancelled');
  await captureEmail('cancellation', /cancel/);
});

test('automated emails', async ({ server, artist, captureEmail }) => {
  await enableConsentForm(artist);
  const { id } = await artist.submitRequest();
  await artist.confirmRequest(id, '2027-06-21T09:00:00Z');

  await server.setClock('2027-06-14T08:01:00Z');
  await captureEmail('week-reminder', /week/);
  await server.setClock('2027-06-20T08:01:00Z');
  await captureEmail('day-reminder', /tomorrow/);
  await server.setClock('2027-06-21T13:01:00Z');
  await captureEmail('aftercare', /wash/i);
  await server.setClock('2027-08-02T08:01:00Z');
  await captureEmail('follow-up', /\/healed/);
});

test('decline and deletion emails', async ({
  clientPage,
  server,
  artist,
  captureEmail,
}) => {
  const booking = await createBooking(server, artist);
  await changeStatus(artist, booking.id, 'declined');
  await captureEmail('decline', /take/);
  await clientPage.goto(`${booking.url}/delete`);
  await pressButton(clientPage, 'Send me a code');
  await captureEmail('deletion-code', /Your code/);
});

test('waitlist emails', async ({
  clientPage,
  server,
  artist,
  captureEmail,
}) => {
  await updateIntake(artist, {
    mode: 'scheduled',
    intakeOpensAt: '2027-07-01T16:00:00Z',
    intakeClosesAt: '2027-07-03T16:00:00Z',
  });
  await submitWaitlistForm(clientPage, artist, CLIENT_EMAIL);
  await captureEmail('waitlist-confirmation', /Confirm your address/);
  await confirmWaitlistEntry(clientPage, server, CLIENT_EMAIL);
  await server.setClock('2027-07-01T16:01:00Z');
  await captureEmail('waitlist-opening', /taking requests now/);
});

test('emails to the artist', async ({ server, artist, captureEmail }) => {
  const { email } = ARTIST_CREDENTIALS;
  await captureEmail('verification', /Your code/, email);
  await artist.api.request('post', '/auth/magic-link', { body: { email } });
  await captureEmail('sign-in', /\/sign-in\//, email);
  await artist.submitRequest();
  await server.setClock('2027-06-01T07:30:00Z');
  await captureEmail('unread-notifications', /Maya Okafor/, email);
});
