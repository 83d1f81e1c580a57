import type { Schema } from '../../src/domain/schema';
import type { Artist } from './Artist';
import { MONDAY_AT_10 } from './requestActions';

const JUNE_RANGE = { from: '2027-06-01T00:00:00Z', to: '2027-07-01T00:00:00Z' };

/** Confirms a request of Maya Okafor for two hours from `startAt`. */
export async function createBooking(
  artist: Artist,
  startAt = MONDAY_AT_10,
): Promise<Schema<'BookingRequest'>> {
  const { id } = await artist.submitRequest();
  return artist.confirmRequest(id, startAt);
}

export function addAppointment(
  artist: Artist,
  requestId: string,
  startAt: string,
): Promise<Schema<'Appointment'>> {
  return artist.api.request('post', '/requests/{id}/appointments', {
    path: { id: requestId },
    body: { startAt, durationMin: 240, kind: 'tattoo' },
  });
}

export function createBlock(
  artist: Artist,
  body: Schema<'BlockInput'>,
): Promise<Schema<'Block'>> {
  return artist.api.request('post', '/blocks', { body });
}

export async function listJuneAppointments(
  artist: Artist,
): Promise<Schema<'Appointment'>[]> {
  const { items } = await artist.api.request('get', '/appointments', {
    query: JUNE_RANGE,
  });
  return items;
}

export async function listJuneBlocks(
  artist: Artist,
): Promise<Schema<'Block'>[]> {
  const { items } = await artist.api.request('get', '/blocks', {
    query: JUNE_RANGE,
  });
  return items;
}
