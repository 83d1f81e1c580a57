import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import type { OutboxMessage } from '../../domain/chat';
import type { ImagePicker } from '../../domain/device/FilePickers';
import { t } from '../i18n';
import { describeError } from '../i18n/errorText';
import { useApi, useServices } from '../providers/dependencies';
import { insertCachedMessage } from '../queries/messageCache';
import { queryKeys } from '../queries/queryKeys';
import {
  hasOutboxMessage,
  removeOutboxMessage,
  saveOutboxMessage,
  setSendProgress,
  updateOutboxMessage,
} from '../store/outboxStore';

interface Dependencies {
  api: ApiClient;
  imagePicker: ImagePicker;
  queryClient: QueryClient;
}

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
  { api, imagePicker, queryClient }: Dependencies,
  message: OutboxMessage,
): Promise<void> {
  const { id, file } = message;
  try {
    // React Native reports the upload of a deleted file as a network error.
    if (file && !(await imagePicker.isImageReadable(file))) {
      updateOutboxMessage(id, {
        file: undefined,
        isFileMissing: true,
        failureReason: t('chat.message.photoMissing'),
      });
    } else if (hasOutboxMessage(id)) {
      await insertCachedMessage(queryClient, await postMessage(api, message));
      removeOutboxMessage(id);
      queryClient.invalidateQueries({ queryKey: queryKeys.chats });
    }
  } catch (error) {
    updateOutboxMessage(id, { failureReason: describeError(error) });
  } finally {
    setSendProgress(id, undefined);
  }
}

/** Returns a function that sends a new or failed message. The send outlives the screen. */
export function useSendMessage(): (message: OutboxMessage) => void {
  const api = useApi();
  const { imagePicker } = useServices();
  const queryClient = useQueryClient();

  return message => {
    setSendProgress(message.id, 0);
    saveOutboxMessage({ ...message, failureReason: undefined });
    lastAttemptByRequestId.set(
      message.requestId,
      Promise.resolve(lastAttemptByRequestId.get(message.requestId)).then(() =>
        attemptSend({ api, imagePicker, queryClient }, message),
      ),
    );
  };
}
