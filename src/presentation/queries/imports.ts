import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PickedFile } from '../../domain/device/FilePickers';
import type { ImportDraft } from '../../domain/ImportDraft';
import { useApi } from '../providers/dependencies';
import { invalidateBookingQueries } from './queryKeys';

/** Allows for a file at the row limit. */
const IMPORT_TIMEOUT_MS = 120_000;

function toOperationInput({ fileId, ...body }: ImportDraft) {
  return { path: { id: fileId }, body, timeoutMs: IMPORT_TIMEOUT_MS };
}

/** The caller shows a failure. `onProgress` receives a fraction from 0 to 1. */
export function useUploadImportMutation(
  onProgress: (fraction: number) => void,
) {
  const api = useApi();
  return useMutation({
    mutationFn: (file: PickedFile) =>
      api.uploadFile('/imports', file, onProgress),
    onMutate: () => onProgress(0),
    meta: { isErrorHandled: true },
  });
}

export function usePreviewImportMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (draft: ImportDraft) =>
      api.request('post', '/imports/{id}/preview', toOperationInput(draft)),
  });
}

export function useCommitImportMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft: ImportDraft) =>
      api.request('post', '/imports/{id}/commit', toOperationInput(draft)),
    onSuccess() {
      invalidateBookingQueries(queryClient);
    },
  });
}
