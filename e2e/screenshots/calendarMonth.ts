import type { Artist, ArtworkName } from '../support/Artist';
import { addAppointment, createBlock } from '../support/calendarData';

const LONG_CLIENT_NAME =
  'Maximiliana Alexandrina von Hohenzollern-Sigmaringen-Okafor';

/** Client name, artwork, placement, and the start in Berlin as DDTHH in June 2027. */
type BookingRow = [string, ArtworkName | null, string, string];

const PLAIN_BOOKINGS: BookingRow[] = [
  ['Tom Lindqvist', 'mountains', 'Upper arm', '01T08'],
  ['Maya Okafor', 'moth', 'Sternum', '01T13'],
  ['Jonas Weber', 'fern', 'Forearm', '03T11'],
  [LONG_CLIENT_NAME, null, 'Back', '11T10'],
  ['Inés Carrillo', 'dagger', 'Calf', '11T13'],
  ['Priya Nair', 'lotus', 'Shoulder', '11T16'],
  ['Sam Becker', 'sun', 'Thigh', '17T12'],
];

function toJuneInstant(dayAndHour: string): string {
  return `2027-06-${dayAndHour}:00:00+02:00`;
}

async function bookRow(
  artist: Artist,
  [name, artwork, placement, start]: BookingRow,
): Promise<string> {
  const { id } = await artist.submitRequest({
    name,
    email: `${name.slice(0, 2).toLowerCase()}${name.length}@example.com`,
    answers: { placement },
    artwork: artwork ? [artwork] : [],
  });
  await artist.confirmRequest(id, toJuneInstant(start));
  return id;
}

/** Fills June 2027. Tuesday 8 has a paid deposit, a block and the second of five appointments. */
export async function fillCalendarMonth(artist: Artist): Promise<void> {
  const { api } = artist;
  for (const row of PLAIN_BOOKINGS) {
    await bookRow(artist, row);
  }
  const paidId = await bookRow(artist, [
    'Lena Fischer',
    'daisies',
    'Ribs',
    '08T10',
  ]);
  const seriesId = await bookRow(artist, [
    'Arjun Rao',
    'mandala',
    'Upper arm',
    '02T10',
  ]);
  for (const start of ['08T14', '15T14', '22T14', '29T14']) {
    await addAppointment(artist, seriesId, toJuneInstant(start));
  }
  for (const id of [paidId, seriesId]) {
    await api.request('put', '/requests/{id}/pricing', {
      path: { id },
      body: { priceMinor: 42000, depositMinor: 10000 },
    });
  }
  await api.request('post', '/requests/{id}/payments', {
    path: { id: paidId },
    body: { kind: 'payment', amountMinor: 10000 },
  });
  await createBlock(artist, {
    startAt: toJuneInstant('08T12'),
    endAt: toJuneInstant('08T13'),
    note: 'supply delivery',
  });
  await createBlock(artist, {
    startAt: toJuneInstant('23T00'),
    endAt: toJuneInstant('26T00'),
    note: 'Guest spot in Lisbon',
  });
}
