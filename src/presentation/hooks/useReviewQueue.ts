import { useState } from 'react';
import type { Schema } from '../../domain/schema';
import { joinMarks } from '../../domain/triage';
import { removeTriageMark, useTriageMarks } from '../store/triageMarkStore';

/** Tracks which of `requests` still await a mark. Marks are stored, and skips last for this visit. */
export function useReviewQueue(requests: Schema<'RequestSummary'>[]) {
  const marks = useTriageMarks();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [restoredId, setRestoredId] = useState<string>();

  const markedRequests = joinMarks(marks, requests);
  const lastMarked = markedRequests[markedRequests.length - 1];
  const excludedIds = new Set([
    ...marks.map(mark => mark.requestId),
    ...skippedIds,
  ]);
  const unmarked = requests.filter(({ id }) => !excludedIds.has(id));

  return {
    /** The request whose mark was just undone comes first. */
    pendingRequests: [
      ...unmarked.filter(({ id }) => id === restoredId),
      ...unmarked.filter(({ id }) => id !== restoredId),
    ],
    /** Also true for marks that were made under another filter. */
    hasMarks: marks.length > 0,
    markedCount: markedRequests.length,
    skippedCount: skippedIds.length,
    lastMarked,
    skipRequest: (requestId: string) =>
      setSkippedIds([...skippedIds, requestId]),
    restoreSkipped: () => setSkippedIds([]),
    undoMark(requestId: string) {
      removeTriageMark(requestId);
      setRestoredId(requestId);
    },
  };
}
