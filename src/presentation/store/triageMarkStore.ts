import type { Schema } from '../../domain/schema';
import { createDraftStore } from './createDraftStore';

type Mark = Schema<'TriageDecision'>;

const DRAFT_KEY = 'review';
const NO_MARKS: Mark[] = [];

const useMarkStore = createDraftStore<Mark[]>('triageMarks');

/** Returns the decisions of review mode that are not applied yet, oldest first. */
export function useTriageMarks(): Mark[] {
  return useMarkStore(state => state.draftsByKey[DRAFT_KEY] ?? NO_MARKS);
}

function listOtherMarks(requestId: string): Mark[] {
  const marks = useMarkStore.getState().draftsByKey[DRAFT_KEY] ?? NO_MARKS;
  return marks.filter(mark => mark.requestId !== requestId);
}

export function addTriageMark(mark: Mark): void {
  useMarkStore
    .getState()
    .setDraft(DRAFT_KEY, [...listOtherMarks(mark.requestId), mark]);
}

export function removeTriageMark(requestId: string): void {
  useMarkStore.getState().setDraft(DRAFT_KEY, listOtherMarks(requestId));
}

export function clearTriageMarks(): void {
  useMarkStore.getState().setDraft(DRAFT_KEY, undefined);
}
