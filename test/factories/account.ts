import type { Schema } from '../../src/domain/schema';

export function buildAccount(
  overrides: Partial<Schema<'Account'>> = {},
): Schema<'Account'> {
  return {
    id: 'user-1',
    email: 'artist@example.com',
    isEmailVerified: true,
    hasPassword: true,
    isCurrentPasswordRequired: true,
    isOnboarded: true,
    ...overrides,
  };
}

export function buildProfile(
  overrides: Partial<Schema<'Profile'>> = {},
): Schema<'Profile'> {
  return {
    id: 'artist-1',
    displayName: 'Ink Lab',
    handle: 'ink-lab',
    timezone: 'Europe/Berlin',
    city: 'Berlin',
    bio: '',
    styleTags: [],
    faqs: [],
    policies: '',
    published: true,
    publicUrl: 'https://needlebook.example/ink-lab',
    studioAddress: '',
    currency: 'EUR',
    clockFormat: 'h24',
    paymentInstructions: '',
    depositDueHours: 48,
    isWhatsappAvailable: true,
    createdAt: '2027-05-01T08:00:00Z',
    ...overrides,
  };
}

export function buildStudioSummary(
  overrides: Partial<Schema<'StudioSummary'>> = {},
): Schema<'StudioSummary'> {
  return {
    questionCount: 4,
    portfolioItemCount: 0,
    flashDesignCount: 0,
    openWeekdays: [1, 2, 3, 4, 5, 6],
    hasSavedAvailability: false,
    enabledAutomationCount: 4,
    depositDueMinor: 0,
    isConsentEnabled: false,
    replyTemplateCount: 0,
    ...overrides,
  };
}
