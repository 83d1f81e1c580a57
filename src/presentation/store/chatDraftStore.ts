import { type ChatDraft, mergeDrafts } from '../../domain/chat';
import { createDraftStore } from './createDraftStore';

const EMPTY_DRAFT: ChatDraft = { text: '', files: [] };

/** The content of each composer, keyed by request ID. */
export const useChatDraftStore = createDraftStore<ChatDraft>('chatDrafts');

export function useChatDraft(requestId: string): ChatDraft {
  return useChatDraftStore(
    state => state.draftsByKey[requestId] ?? EMPTY_DRAFT,
  );
}

export function setChatDraft(
  requestId: string,
  draft: ChatDraft | undefined,
): void {
  useChatDraftStore.getState().setDraft(requestId, draft);
}

export function appendToChatDraft(
  requestId: string,
  addition: Partial<ChatDraft>,
): void {
  const draft = useChatDraftStore.getState().draftsByKey[requestId];
  setChatDraft(requestId, mergeDrafts(draft ?? EMPTY_DRAFT, addition));
}
