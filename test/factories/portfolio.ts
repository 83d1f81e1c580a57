import type { Schema } from '../../src/domain/schema';

export function buildImage(id = 'image-1'): Schema<'UploadedImage'> {
  return {
    id,
    imageUrl: `https://needlebook.example/media/${id}.jpg`,
    thumbnailUrl: `https://needlebook.example/media/${id}-thumbnail.jpg`,
  };
}

export function buildPortfolioItem(
  overrides: Partial<Schema<'PortfolioItem'>> = {},
): Schema<'PortfolioItem'> {
  return {
    ...buildImage('item-1'),
    caption: 'Luna moth',
    styleTag: '',
    placement: '',
    isHealed: false,
    ...overrides,
  };
}

export function buildFlashDesign(
  overrides: Partial<Schema<'FlashDesign'>> = {},
): Schema<'FlashDesign'> {
  return {
    ...buildImage('design-1'),
    title: 'Dagger and dahlias',
    sizeCm: 12,
    priceMinor: 26_000,
    currency: 'EUR',
    durationMin: 120,
    isRepeatable: false,
    isTaken: false,
    ...overrides,
  };
}

export function buildHealedPhoto(
  overrides: Partial<Schema<'HealedPhoto'>> = {},
): Schema<'HealedPhoto'> {
  return {
    ...buildImage('photo-1'),
    isPostingPermitted: true,
    isTouchUpRequested: false,
    isInPortfolio: false,
    createdAt: '2027-05-31T08:00:00Z',
    ...overrides,
  };
}
