import assert from 'node:assert';
import { pressButton } from '../appActions';
import type { Artist } from '../Artist';
import { enableConsentForm, signConsentForm } from '../consentActions';
import { followLink, submitHealedPhoto } from '../publicPageActions';
import { changeStatus, createBooking } from './bookingData';
import type { Scenario } from './Scenario';

async function createPrintUrl({ api }: Artist): Promise<string> {
  const { items } = await api.request('get', '/consent-records', {});
  assert(items[0]);
  const link = await api.request('post', '/consent-records/{id}/print-links', {
    path: { id: items[0].id },
  });
  return link.url;
}

export const recordScenarios: Record<string, Scenario> = {
  async consent({ page, server, artist, reportState }) {
    const booking = await createBooking(server, artist);
    await page.goto(`${booking.url}/consent`);
    await reportState('consent-not-required', 'Nothing to sign');

    await enableConsentForm(artist);
    await artist.confirmRequest(booking.id, '2027-06-14T09:00:00Z');
    await page.reload();
    await reportState('consent', 'Please read, then sign');
    await pressButton(page, 'Sign the form');
    await reportState('consent-invalid', 'Please check the answers');
    await signConsentForm(page);
    await reportState('consent-signed', 'Signed, thank you');

    await page.goto(await createPrintUrl(artist));
    await reportState('consent-record', 'Consent record');
    await server.setClock('2027-06-01T09:00:00Z');
    await page.reload();
    await reportState('consent-record-expired', 'This link has expired');
  },

  async 'healed photo'({ page, server, artist, reportState }) {
    const booking = await createBooking(server, artist);
    await artist.confirmRequest(booking.id, '2027-06-02T09:00:00Z');
    await page.goto(`${booking.url}/healed`);
    await reportState('healed-too-early', 'Not just yet');

    await server.setClock('2027-07-14T08:01:00Z');
    await changeStatus(artist, booking.id, 'completed');
    await page.goto(booking.url);
    await reportState('booking-completed', 'Wear it well');
    await followLink(page, 'Send a healed photo');
    await reportState('healed', 'How did it heal?');
    await pressButton(page, 'Send');
    await reportState('healed-invalid', 'Not sent yet');
    await submitHealedPhoto(page);
    await reportState('healed-sent', /thank/i);
  },
};
