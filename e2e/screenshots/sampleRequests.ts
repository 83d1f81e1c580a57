import type { Artist } from '../support/Artist';

export const LONG_NAME =
  'Maximiliane Wolkenstein-Featherstonehaugh de la Cruz Okonkwo';

/** Gives the form every predefined question, and submits six requests. Maya's is the newest. */
export async function submitSampleRequests(artist: Artist) {
  const { items: questions } = await artist.api.request(
    'get',
    '/predefined-questions',
    {},
  );
  await artist.api.request('post', '/form-versions', { body: { questions } });

  return {
    maximiliane: await artist.submitRequest({
      name: LONG_NAME,
      email: 'maximiliane.wolkenstein-featherstonehaugh@example.com',
      answers: {
        idea: 'A full back piece of the night sky over my home town, with the river and every constellation of that summer.',
        placement: 'Back',
        size: '62.5',
        budget: '12500',
        firstTattoo: 'yes',
        preferredDates:
          'Any weekday after the summer holidays, but never a Friday',
      },
    }),
    tom: await artist.submitRequest({
      name: 'Tom Lindqvist',
      email: 'tom@example.com',
      answers: {
        idea: 'The ridge where we got engaged',
        placement: 'Upper arm',
        size: '10',
        firstTattoo: 'yes',
      },
      artwork: ['mountains'],
    }),
    priya: await artist.submitRequest({
      name: 'Priya Nair',
      email: 'priya@example.com',
      answers: {
        idea: 'Dotwork mandala to start a sleeve',
        placement: 'Shoulder',
        size: '22',
        budget: '900',
      },
      artwork: ['mandala', 'lotus'],
    }),
    ines: await artist.submitRequest({
      name: 'Inés Carrillo',
      email: 'ines@example.com',
      answers: { idea: 'Dagger and dahlia', placement: 'Calf', size: '16' },
      artwork: ['dagger', 'daisies', 'fern', 'sun', 'lotus'],
    }),
    jonas: await artist.submitRequest({
      name: 'Jonas Weber',
      email: 'jonas@example.com',
      answers: {
        idea: 'A fern from my grandmother’s garden',
        size: '18',
        budget: '350',
      },
      artwork: ['fern'],
    }),
    maya: await artist.submitRequest({
      whatsappNumber: '+4915123456789',
      answers: {
        idea: 'Luna moth with a small crescent above. Fine lines, a little dotwork on the wings, nothing too heavy.',
        placement: 'Sternum',
        budget: '400',
        colour: 'Black and grey',
        firstTattoo: 'no',
        allergies: 'Latex',
        preferredDates: 'Mondays',
      },
      artwork: ['moth', 'lotus', 'sun'],
    }),
  };
}
