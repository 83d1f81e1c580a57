import { hasUsableChannel } from './clientContact';
import type { PickedFile } from './device/FilePickers';
import { generateId } from './id';
import type { Schema } from './schema';

export interface ChatDraft {
  text: string;
  files: PickedFile[];
}

/** A message that the server has not acknowledged. It keeps its `id` across attempts. */
export interface OutboxMessage {
  id: string;
  requestId: string;
  body: string;
  createdAt: string;
  file?: PickedFile;
  /** True if the system deleted the file before its upload. `file` is then unset. */
  isFileMissing?: boolean;
  /** Why the last attempt failed, in the artist's words. */
  failureReason?: string;
}

export type ThreadMessage = Schema<'Message'> | OutboxMessage;

export type UnreachableReason = 'optedOut' | 'noContact' | 'noConsent';

export function isOutboxMessage(
  message: ThreadMessage,
): message is OutboxMessage {
  return !('state' in message);
}

export function isDraftEmpty({ text, files }: ChatDraft): boolean {
  return text.trim() === '' && files.length === 0;
}

/** Returns one message per file, or a single one. The first carries the text. */
export function createOutboxMessages(
  requestId: string,
  { text, files }: ChatDraft,
): OutboxMessage[] {
  return Array.from({ length: Math.max(1, files.length) }, (_, index) => ({
    id: generateId(),
    requestId,
    body: index === 0 ? text.trim() : '',
    createdAt: new Date(Date.now()).toISOString(),
    file: files[index],
  }));
}

/** Adds `addition` below what `draft` already holds. */
export function mergeDrafts(
  draft: ChatDraft,
  addition: Partial<ChatDraft>,
): ChatDraft {
  return {
    text: [draft.text, addition.text].filter(Boolean).join('\n'),
    files: [...draft.files, ...(addition.files ?? [])],
  };
}

export function getUnreachableReason(
  client: Schema<'Client'>,
): UnreachableReason | undefined {
  if (client.optedOut) {
    return 'optedOut';
  }
  if (!client.preferredChannel) {
    return 'noContact';
  }
  return hasUsableChannel(client) ? undefined : 'noConsent';
}
