import type { Schema } from './schema';

export const REQUEST_TABS = [
  'new',
  'consultation',
  'slotOffered',
  'confirmed',
  'completed',
  'closed',
] as const;

export type RequestTab = (typeof REQUEST_TABS)[number];

export function getTabStatuses(tab: RequestTab): Schema<'RequestStatus'>[] {
  return tab === 'closed' ? ['declined', 'cancelled'] : [tab];
}

export function countTabRequests(
  counts: Schema<'RequestCounts'>,
  tab: RequestTab,
): number {
  return getTabStatuses(tab).reduce((sum, status) => sum + counts[status], 0);
}
