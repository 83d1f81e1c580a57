import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { OutboxMessage } from '../../domain/chat';
import { describeError } from '../i18n/errorText';
import { useApi } from '../providers/dependencies';
import { insertCachedMessage } from '../queries/messageCache';
import { queryKeys } from '../queries/queryKeys';
import {
  hasOutboxMessage,
  removeOutboxMessage,
  saveOutboxMessage,
  setSendProgress,
} from '../store/outboxStore';

/** The last queued attempt of each thread. A text must not overtake the photo before it. */
const lastAttemptByRequestId = new Map<string, Promise<void>>();

async function postMessage(
  api: ApiClient,
  { id, requestId, body, file }: OutboxMessage,
) {
  const image =
    file &&
    (await api.uploadFile('/images', file, progress =>
      setSendProgress(id, progress),
    ));
  return api.request('post', '/requests/{id}/messages', {
    path: { id: requestId },
    body: { id, body, imageId: image?.id },
  });
}

/** A sign-out empties the outbox, after which `message` is neither sent nor stored again. */
async function attemptSend(
  api: ApiClient,
  queryClient: QueryClient,
  message: OutboxMessage,
): Promise<void> {
  try {
    if (hasOutboxMessage(message.id)) {
      await insertCachedMessage(queryClient, await postMessage(api, message));
      removeOutboxMessage(message.id);
      queryClient.invalidateQueries({ queryKey: queryKeys.chats });
    }
  } catch (error) {
    if (hasOutboxMessage(message.id)) {
      saveOutboxMessage({ ...message, failureReason: describeError(error) });
    }
  } finally {
    setSendProgress(message.id, undefined);
  }
}

/** Returns a function that sends a new or failed message. The send outlives the screen. */
export function useSendMessage(): (message: OutboxMessage) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  return message => {
    setSendProgress(message.id, 0);
    saveOutboxMessage({ ...message, failureReason: undefined });
    lastAttemptByRequestId.set(
      message.requestId,
      Promise.resolve(lastAttemptByRequestId.get(message.requestId)).then(() =>
        attemptSend(api, queryClient, message),
      ),
    );
  };
}
