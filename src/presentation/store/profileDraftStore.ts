import type { ProfileDraft } from '../../domain/profileDraft';
import { createDraftStore } from './createDraftStore';

const DRAFT_KEY = 'profile';

const useProfileDraftStore = createDraftStore<ProfileDraft>('profileDraft');

export function useProfileDraft(): ProfileDraft | undefined {
  return useProfileDraftStore(state => state.draftsByKey[DRAFT_KEY]);
}

export function getProfileDraft(): ProfileDraft | undefined {
  return useProfileDraftStore.getState().draftsByKey[DRAFT_KEY];
}

/** An undefined `draft` discards the stored one. */
export function setProfileDraft(draft: ProfileDraft | undefined): void {
  useProfileDraftStore.getState().setDraft(DRAFT_KEY, draft);
}
