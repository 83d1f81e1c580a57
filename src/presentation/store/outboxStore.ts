import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxMessage } from '../../domain/chat';
import { createDraftStore } from './createDraftStore';

/** The unacknowledged messages of every thread, keyed by message ID, oldest first. */
export const useOutboxStore = createDraftStore<OutboxMessage>('chatOutbox');

/** Not persisted, so that a send that a restart interrupted shows as failed. */
const useSendProgressStore = create<Record<string, number | undefined>>(
  () => ({}),
);

export function useOutboxMessages(requestId: string): OutboxMessage[] {
  return useOutboxStore(
    useShallow(state =>
      Object.values(state.draftsByKey).flatMap(message =>
        message?.requestId === requestId ? message : [],
      ),
    ),
  );
}

export function hasOutboxMessage(messageId: string): boolean {
  return useOutboxStore.getState().draftsByKey[messageId] !== undefined;
}

export function saveOutboxMessage(message: OutboxMessage): void {
  useOutboxStore.getState().setDraft(message.id, message);
}

/** Does nothing if `messageId` has left the outbox. */
export function updateOutboxMessage(
  messageId: string,
  changes: Partial<OutboxMessage>,
): void {
  const message = useOutboxStore.getState().draftsByKey[messageId];
  if (message) {
    saveOutboxMessage({ ...message, ...changes });
  }
}

export function removeOutboxMessage(messageId: string): void {
  useOutboxStore.getState().setDraft(messageId, undefined);
}

/** Returns the upload progress, from 0 to 1, or undefined while no attempt is queued or running. */
export function useSendProgress(messageId: string): number | undefined {
  return useSendProgressStore(progressById => progressById[messageId]);
}

export function setSendProgress(
  messageId: string,
  progress: number | undefined,
): void {
  useSendProgressStore.setState({ [messageId]: progress });
}
