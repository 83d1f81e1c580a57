import type { Schema } from '../../../src/domain/schema';
import { type Artist, CLIENT_EMAIL } from '../Artist';
import type { DevServer } from '../DevServer';

const PRICING = { priceMinor: 42_000, depositMinor: 10_000 };

/** Submits a request with a photo, and returns its IDs and the URL of its client page. */
export async function createBooking(server: DevServer, artist: Artist) {
  const { id, clientId } = await artist.submitRequest({ artwork: ['moth'] });
  return {
    id,
    clientId,
    url: await server.waitForLink(CLIENT_EMAIL, '/bookings/'),
  };
}

/** Offers `starts`, and returns the URL of the slot pick page. */
export async function createOfferUrl(
  artist: Artist,
  requestId: string,
  starts: string[],
): Promise<string> {
  const { token } = await artist.api.request(
    'post',
    '/requests/{id}/slot-offers',
    {
      path: { id: requestId },
      body: { starts, durationMin: 180, pricing: PRICING },
    },
  );
  return new URL(`/offers/${token}`, artist.publicUrl).href;
}

export function changeStatus(
  artist: Artist,
  requestId: string,
  to: Schema<'RequestStatus'>,
) {
  return artist.api.request('post', '/requests/{id}/status-changes', {
    path: { id: requestId },
    body: { to },
  });
}

export async function sendSketch(
  artist: Artist,
  requestId: string,
): Promise<void> {
  const image = await artist.uploadArtwork('lotus');
  await artist.api.request('post', '/requests/{id}/messages', {
    path: { id: requestId },
    body: {
      body: 'Here’s a first sketch. What do you think?',
      imageId: image.id,
    },
  });
}
