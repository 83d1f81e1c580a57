import { pressButton } from '../appActions';
import { CLIENT_EMAIL } from '../Artist';
import { followLink } from '../publicPageActions';
import { changeStatus, createOfferUrl } from './bookingData';
import type { Scenario } from './Scenario';

const FIRST_START = '2027-06-14T09:00:00Z';
const STARTS = [FIRST_START, '2027-06-17T12:00:00Z', '2027-06-21T08:00:00Z'];

export const offerScenarios: Record<string, Scenario> = {
  async 'slot pick'({ page, artist, reportState }) {
    const request = await artist.submitRequest();
    const singleSlotRequest = await artist.submitRequest({ name: 'Arjun Rao' });
    const competingRequest = await artist.submitRequest({
      name: 'Lena Fischer',
    });
    const offerUrl = await createOfferUrl(artist, request.id, STARTS);
    const singleSlotUrl = await createOfferUrl(artist, singleSlotRequest.id, [
      FIRST_START,
    ]);

    await page.goto(offerUrl);
    await reportState('offer', 'Pick your time, Maya');
    await page.getByRole('radio').first().check();
    await reportState('offer-selected', 'Book Mon 14 Jun');
    await artist.confirmRequest(competingRequest.id, FIRST_START);
    await pressButton(page, /^Book/);
    await reportState('offer-conflict', 'Slot no longer available');
    await page.getByRole('radio').first().check();
    await pressButton(page, /^Book/);
    await reportState('offer-picked', 'You’re booked in');

    await changeStatus(artist, request.id, 'cancelled');
    await page.goto(offerUrl);
    await reportState('offer-cancelled', 'Appointment cancelled');
    await page.goto(singleSlotUrl);
    await reportState('offer-unavailable', 'These times have gone');
  },

  async 'pick from the delivered link'({ page, server, artist, reportState }) {
    const request = await artist.submitRequest();
    await createOfferUrl(artist, request.id, [FIRST_START]);
    const deliveredUrl = await server.waitForLink(CLIENT_EMAIL, '/offers/');
    await page.goto(deliveredUrl);
    await pressButton(page, /^Book/);
    await reportState('booking-after-pick', '€100 deposit due');
    await page.goto(deliveredUrl);
    await reportState('offer-reopened', 'View your booking');
  },

  async 'closed offers'({ page, server, artist, reportState }) {
    const request = await artist.submitRequest();
    const replacedUrl = await createOfferUrl(artist, request.id, STARTS);
    await page.goto(await createOfferUrl(artist, request.id, STARTS));
    await followLink(page, 'None of these work for me');
    await reportState('offer-rejection', 'Let’s find another time');
    await pressButton(page, 'Ask for other times');
    await reportState('offer-rejected', 'Thanks for saying');
    await page.goto(replacedUrl);
    await reportState('offer-withdrawn', 'Offer withdrawn');

    const expiringUrl = await createOfferUrl(artist, request.id, STARTS);
    await server.setClock('2027-06-04T08:00:00Z');
    await page.goto(expiringUrl);
    await reportState('offer-expired', 'Offer expired');
  },
};
