import { expect, type Page } from '@playwright/test';
import type { Schema } from '../../src/domain/schema';
import { openTab, pressButton } from './appActions';
import type { Artist } from './Artist';

export const PAYMENT_INSTRUCTIONS =
  'Bank transfer to Ink Lab, DE89 3704 0044 0532 0130 00';

/** Confirms a request with a price of €420 and a deposit of €100, unless `pricing` overrides them. */
export function confirmWithDeposit(
  artist: Artist,
  requestId: string,
  startAt: string,
  pricing?: Schema<'Pricing'>,
) {
  return artist.api.request('post', '/requests/{id}/status-changes', {
    path: { id: requestId },
    body: {
      to: 'confirmed',
      startAt,
      durationMin: 120,
      pricing: { priceMinor: 42_000, depositMinor: 10_000, ...pricing },
    },
  });
}

export function recordPayment(
  artist: Artist,
  requestId: string,
  overrides?: Partial<Schema<'PaymentInput'>>,
) {
  return artist.api.request('post', '/requests/{id}/payments', {
    path: { id: requestId },
    body: { kind: 'payment', amountMinor: 10_000, ...overrides },
  });
}

export async function openDeposits(page: Page): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, /^Deposits/);
}

/** Each of `labels` is a figure with its value, such as "Balance, €320". */
export async function expectFigures(
  page: Page,
  labels: string[],
): Promise<void> {
  for (const label of labels) {
    await expect(
      page.getByLabel(label, { exact: true }).filter({ visible: true }),
    ).toBeVisible();
  }
}
