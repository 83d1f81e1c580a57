import type { FormDraft, FormPurpose } from '../../domain/formDraft';
import { createDraftStore } from './createDraftStore';

export const useFormDraftStore = createDraftStore<FormDraft>('formDrafts');

export function storeFormDraft(draft: FormDraft): void {
  useFormDraftStore.getState().setDraft(draft.purpose, draft);
}

export function discardFormDraft(purpose: FormPurpose): void {
  useFormDraftStore.getState().setDraft(purpose, undefined);
}

/** Discards `savedDraft`, unless it was edited again while the save was in flight. */
export function discardSavedFormDraft(savedDraft: FormDraft): void {
  const { draftsByKey } = useFormDraftStore.getState();
  if (draftsByKey[savedDraft.purpose] === savedDraft) {
    discardFormDraft(savedDraft.purpose);
  }
}
