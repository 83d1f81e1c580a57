import { pressButton } from '../appActions';
import { enableConsentForm } from '../consentActions';
import { confirmWithDeposit, recordPayment } from '../depositActions';
import { attachArtwork, followLink } from '../publicPageActions';
import {
  changeStatus,
  createBooking,
  createOfferUrl,
  sendSketch,
} from './bookingData';
import type { Scenario } from './Scenario';

const START_AT = '2027-06-14T09:00:00Z';

export const bookingScenarios: Record<string, Scenario> = {
  async 'client page of an open request'({
    page,
    server,
    artist,
    reportState,
  }) {
    const booking = await createBooking(server, artist);
    await page.goto(booking.url);
    await reportState('booking-new', 'Request received');
    await pressButton(page, 'Send message');
    await reportState(
      'booking-reply-invalid',
      'Write a message or add a photo',
    );

    await changeStatus(artist, booking.id, 'consultation');
    await sendSketch(artist, booking.id);
    await page.getByLabel('Your message').fill('Lovely. Could it have these?');
    await attachArtwork(page, 'Add photos', ['daisies']);
    await pressButton(page, 'Send message');
    await reportState('booking-consultation', 'Talking it through');

    await createOfferUrl(artist, booking.id, [START_AT]);
    await page.goto(booking.url);
    await reportState('booking-offered', 'Time to pick a date');
    await changeStatus(artist, booking.id, 'declined');
    await page.reload();
    await reportState('booking-declined', 'Not this time');
  },

  async 'client page of a confirmed request'({
    page,
    server,
    artist,
    reportState,
  }) {
    const { id, url } = await createBooking(server, artist);
    await enableConsentForm(artist);
    await confirmWithDeposit(artist, id, START_AT);
    await page.goto(url);
    await reportState('booking-deposit-due', 'You’re booked in');
    await server.setClock('2027-06-04T08:00:00Z');
    await page.reload();
    await reportState('booking-deposit-overdue', 'overdue');
    await pressButton(page, "I've paid");
    await reportState('booking-deposit-reported', 'marked as paid');
    await recordPayment(artist, id);
    await page.reload();
    await reportState('booking-deposit-paid', 'Deposit received');
    await followLink(page, 'Ask to reschedule');
    await reportState('booking-reschedule', 'When would suit you?');

    await changeStatus(artist, id, 'cancelled');
    await page.goto(url);
    await reportState('booking-cancelled', 'Booking cancelled');
  },
};
