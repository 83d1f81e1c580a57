import type { Schema } from './schema';

export interface MarkedRequest {
  request: Schema<'RequestSummary'>;
  decision: Schema<'TriageDecisionKind'>;
}

/** Pairs each of `marks` with its request, in marking order. A mark outside `requests` is omitted. */
export function joinMarks(
  marks: Schema<'TriageDecision'>[],
  requests: Schema<'RequestSummary'>[],
): MarkedRequest[] {
  const requestsById = new Map(requests.map(request => [request.id, request]));
  return marks.flatMap(({ requestId, decision }) => {
    const request = requestsById.get(requestId);
    return request ? [{ request, decision }] : [];
  });
}

function getSeverity({ isApplied, detail }: Schema<'TriageResult'>): number {
  if (!isApplied) {
    return 2;
  }
  return detail ? 1 : 0;
}

/** Puts refusals first, then applied decisions with a warning, then the rest. */
export function sortResultsBySeverity(
  results: Schema<'TriageResult'>[],
): Schema<'TriageResult'>[] {
  return [...results].sort(
    (left, right) => getSeverity(right) - getSeverity(left),
  );
}
