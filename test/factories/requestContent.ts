import type { Schema } from '../../src/domain/schema';
import type { RecordedCall } from '../StubServer';
import { buildRequestSummary } from './booking';

export function buildAnswer(
  overrides: Partial<Schema<'Answer'>> = {},
): Schema<'Answer'> {
  return {
    questionId: 'question-1',
    label: 'Is it a cover-up?',
    type: 'shortText',
    displayValue: 'No',
    fileUrls: [],
    thumbnailUrls: [],
    ...overrides,
  };
}

/** Returns one new request for each name, with the name as its ID. */
export function buildNamedRequests(
  ...clientNames: string[]
): Schema<'RequestSummary'>[] {
  return clientNames.map(clientName =>
    buildRequestSummary({ id: clientName, clientName }),
  );
}

/** Returns the page of `requests` that `call` asks for. The cursor is an offset. */
export function buildRequestPage(
  requests: Schema<'RequestSummary'>[],
  { query }: RecordedCall,
): Schema<'RequestPage'> {
  const start = Number(query.get('cursor') ?? 0);
  const end = start + Number(query.get('limit') ?? 20);
  return {
    items: requests.slice(start, end),
    nextCursor: end < requests.length ? String(end) : null,
  };
}

export function buildStatusMessageTemplates(): Schema<'StatusMessageTemplates'> {
  return {
    decline: 'Sorry, I can’t take this on.',
    cancellation: 'Your booking is cancelled.',
    appointmentCancellation: 'Your appointment is cancelled.',
  };
}

export function buildManyRequests(length: number): Schema<'RequestSummary'>[] {
  return buildNamedRequests(
    ...Array.from({ length }, (_, index) => `Client ${index}`),
  );
}

export function buildTriageResult(
  overrides: Partial<Schema<'TriageResult'>> = {},
): Schema<'TriageResult'> {
  return {
    requestId: 'request-1',
    decision: 'decline',
    clientName: 'Maya Okafor',
    isApplied: true,
    isClientNotified: false,
    ...overrides,
  };
}
