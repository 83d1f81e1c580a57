import type { Schema } from '../../src/domain/schema';
import type { Artist, ArtworkName } from './Artist';

const ARTWORK_CAPTIONS: Record<ArtworkName, string> = {
  dagger: 'Dagger and dahlias',
  daisies: 'Wild daisies',
  fern: 'Woodland fern',
  lotus: 'Lotus and moon',
  mandala: 'Petal mandala',
  moth: 'Luna moth',
  mountains: 'Night ridge',
  sun: 'Eclipse',
};

export const LONG_DISPLAY_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergdorff Tattoo Studio';

export function updateProfile(artist: Artist, body: Schema<'ProfilePatch'>) {
  return artist.api.request('patch', '/profile', { body });
}

export function updateIntake(artist: Artist, body: Schema<'IntakeInput'>) {
  return artist.api.request('put', '/intake', { body });
}

export async function fillProfile(artist: Artist): Promise<void> {
  await updateProfile(artist, {
    avatarImageId: (await artist.uploadArtwork('sun')).id,
    bio: 'Fine-line botanicals and ornamental blackwork, drawn for the body that will wear them.',
    styleTags: ['Fine line', 'Botanical', 'Dotwork'],
    faqs: [
      {
        question: 'Do you take a deposit?',
        answer: 'Yes, €100. It comes off the final price.',
      },
      {
        question: 'Do you do cover-ups?',
        answer:
          'Sometimes. Send a photo in daylight and I’ll tell you honestly.',
      },
    ],
    policies: 'Over 18s only. Please give 48 hours’ notice to move a date.',
    studioAddress: 'Weserstraße 21\n12045 Berlin',
    paymentInstructions:
      'Pay at https://pay.example/ink-lab, with your name as the reference.',
  });
}

/** Adds captioned items, which then show in the order of `names`. */
export async function createPortfolioItems(
  artist: Artist,
  names: ArtworkName[],
): Promise<void> {
  for (const name of [...names].reverse()) {
    const image = await artist.uploadArtwork(name);
    await artist.api.request('post', '/portfolio-items', {
      body: { imageId: image.id, caption: ARTWORK_CAPTIONS[name] },
    });
  }
}

/** Creates a one-off design unless `overrides` says otherwise. */
export async function createFlashDesign(
  artist: Artist,
  name: ArtworkName,
  overrides: Partial<Schema<'FlashDesignInput'>> = {},
): Promise<Schema<'FlashDesign'>> {
  const image = await artist.uploadArtwork(name);
  return artist.api.request('post', '/flash-designs', {
    body: {
      imageId: image.id,
      title: ARTWORK_CAPTIONS[name],
      sizeCm: 12,
      priceMinor: 26_000,
      durationMin: 120,
      isRepeatable: false,
      ...overrides,
    },
  });
}

/** Adds seven portfolio items and three flash designs. */
export async function fillGallery(artist: Artist): Promise<void> {
  await createPortfolioItems(artist, [
    'moth',
    'daisies',
    'mandala',
    'dagger',
    'lotus',
    'fern',
    'mountains',
  ]);
  await createFlashDesign(artist, 'mountains', { priceMinor: 18_000 });
  await createFlashDesign(artist, 'fern', {
    priceMinor: 14_000,
    durationMin: 90,
    isRepeatable: true,
  });
  await createFlashDesign(artist, 'dagger');
}
