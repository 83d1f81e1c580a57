import assert from 'node:assert';
import path from 'node:path';
import { pressButton } from '../appActions';
import { ARTIST_CREDENTIALS, CLIENT_EMAIL } from '../Artist';
import { createBooking } from './bookingData';
import type { Scenario } from './Scenario';

export const accountScenarios: Record<string, Scenario> = {
  async 'home and not found'({ page, server, reportState }) {
    await page.goto(server.url);
    await reportState('home', 'More tattooing');
    await page.goto(`${server.url}/unknown-artist`);
    await reportState('not-found', 'Page not found');
  },

  async 'sign-in link'({ page, server, artist, reportState }) {
    const { email } = ARTIST_CREDENTIALS;
    await artist.api.request('post', '/auth/magic-link', { body: { email } });
    const linkUrl = await server.waitForLink(email, '/sign-in/');
    await page.goto(linkUrl);
    await reportState('sign-in', 'Ready to sign in');
    await artist.api.request('post', '/auth/magic-link/verify', {
      body: { token: path.posix.basename(linkUrl) },
    });
    await page.reload();
    await reportState('sign-in-used', 'Link already used');
    await page.goto(`${server.url}/sign-in/unknown-token`);
    await reportState('sign-in-expired', 'Link expired');
  },

  async 'data deletion'({ page, server, artist, reportState }) {
    const booking = await createBooking(server, artist);
    await artist.confirmRequest(booking.id, '2027-06-14T09:00:00Z');
    await page.goto(`${booking.url}/delete`);
    await reportState('deletion', 'Your appointments are cancelled');
    await pressButton(page, 'Send me a code');
    await reportState('deletion-code', 'Enter your code');
    await page.getByRole('textbox').fill('12345');
    await pressButton(page, 'Delete my data');
    await reportState('deletion-code-invalid', /That code/);
    await page
      .getByRole('textbox')
      .fill(await server.waitForCode(CLIENT_EMAIL));
    await pressButton(page, 'Delete my data');
    await reportState('deletion-done', 'Your data is deleted');
  },

  async unsubscribe({ page, server, artist, reportState }) {
    await artist.submitRequest();
    const receipt = await server.waitForDelivery(CLIENT_EMAIL, /Your booking/);
    assert(receipt.unsubscribeUrl);
    await page.goto(receipt.unsubscribeUrl);
    await reportState('unsubscribe', 'Stop these messages?');
    await pressButton(page, 'Unsubscribe');
    await reportState('unsubscribed', 'You’re unsubscribed');
    await page.goto(await server.waitForLink(CLIENT_EMAIL, '/bookings/'));
    await reportState('booking-opted-out', 'You’ve turned messages off');
  },
};
