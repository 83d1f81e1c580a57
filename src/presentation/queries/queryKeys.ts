import type { QueryClient } from '@tanstack/react-query';

/** The prefix of every query key. A query appends its own parameters. */
export const queryKeys = {
  account: ['account'],
  appointments: ['appointments'],
  automations: ['automations'],
  availability: ['availability'],
  blocks: ['blocks'],
  calendarFeed: ['calendarFeed'],
  chats: ['chats'],
  clients: ['clients'],
  consentForm: ['consentForm'],
  consentRecords: ['consentRecords'],
  deposits: ['deposits'],
  flashDesigns: ['flashDesigns'],
  formVersion: ['formVersion'],
  intake: ['intake'],
  messages: (requestId: string) => ['messages', requestId],
  notificationPreferences: ['notificationPreferences'],
  notifications: ['notifications'],
  portfolioItems: ['portfolioItems'],
  predefinedQuestions: ['predefinedQuestions'],
  profile: ['profile'],
  replyTemplates: ['replyTemplates'],
  /** The detail of a request. Its scheduled sends and healed photos extend this key. */
  request: (requestId: string) => ['request', requestId],
  requestCounts: ['requestCounts'],
  requestLists: ['requestLists'],
  /** Lists that no change invalidates, so that they keep their order during triage. */
  requestSnapshots: ['requestSnapshots'],
  slots: ['slots'],
  statusMessageTemplates: ['statusMessageTemplates'],
  studioSummary: ['studioSummary'],
  templatePreview: ['templatePreview'],
} as const;

/** The lists and totals that are derived from requests, appointments and payments. */
export const bookingListKeys = [
  queryKeys.appointments,
  queryKeys.blocks,
  queryKeys.chats,
  queryKeys.clients,
  queryKeys.consentRecords,
  queryKeys.deposits,
  queryKeys.flashDesigns,
  queryKeys.requestCounts,
  queryKeys.requestLists,
  queryKeys.slots,
  queryKeys.studioSummary,
];

/**
 * Marks stale everything that a change to requests, appointments or payments can affect.
 * Resolves once the detail of `requestId`, or of every request without it, is fresh.
 */
export function invalidateBookingQueries(
  queryClient: QueryClient,
  requestId?: string,
): Promise<void> {
  [
    ...bookingListKeys,
    requestId ? queryKeys.messages(requestId) : ['messages'],
  ].forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
  return queryClient.invalidateQueries({
    queryKey: requestId ? queryKeys.request(requestId) : ['request'],
  });
}
