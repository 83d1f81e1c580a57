import { useState } from 'react';
import type { PickedFile } from '../../domain/device/FilePickers';
import { generateId } from '../../domain/id';
import { t } from '../i18n';
import { describeError } from '../i18n/errorText';
import { useCreatePortfolioItemMutation } from '../queries/portfolioItems';
import { showErrorMessage, showToast } from '../store/toastStore';
import { usePickImages } from './usePickImages';

const MAX_ITEM_COUNT = 200;
const MAX_SELECTION_COUNT = 20;

export interface PortfolioUpload {
  /** The ID of the item that the upload becomes, so that a retry cannot add it twice. */
  id: string;
  file: PickedFile;
  progress: number;
  errorMessage?: string;
}

/** Uploads photos to a portfolio of `itemCount` items. A failed upload stays listed for a retry. */
export function usePortfolioUploads(itemCount: number) {
  const [uploads, setUploads] = useState<PortfolioUpload[]>([]);
  const pickImages = usePickImages();
  const createItem = useCreatePortfolioItemMutation();

  const updateUpload = (id: string, patch: Partial<PortfolioUpload>) =>
    setUploads(current =>
      current.map(upload =>
        upload.id === id ? { ...upload, ...patch } : upload,
      ),
    );

  const removeUpload = (id: string) =>
    setUploads(current => current.filter(upload => upload.id !== id));

  /** Resolves with whether the item was created. */
  async function sendUpload({ id, file }: PortfolioUpload): Promise<boolean> {
    updateUpload(id, { progress: 0, errorMessage: undefined });
    try {
      await createItem.mutateAsync({
        id,
        file,
        onProgress: progress => updateUpload(id, { progress }),
      });
      removeUpload(id);
      return true;
    } catch (error) {
      updateUpload(id, { errorMessage: describeError(error) });
      return false;
    }
  }

  async function addPhotos(): Promise<void> {
    const freeCount = MAX_ITEM_COUNT - itemCount;
    if (freeCount <= 0) {
      showErrorMessage(
        t('portfolio.items.limitReached', { max: MAX_ITEM_COUNT }),
      );
      return;
    }
    const files = await pickImages(Math.min(freeCount, MAX_SELECTION_COUNT));
    const batch = files.map(file => ({ id: generateId(), file, progress: 0 }));
    setUploads(current => [...batch, ...current]);

    // The server prepends each item, so sending the last one first keeps the picked order.
    const results: boolean[] = [];
    for (const upload of [...batch].reverse()) {
      results.push(await sendUpload(upload));
    }
    if (results.length > 0 && results.every(Boolean)) {
      showToast(t('portfolio.items.added', { count: results.length }));
    }
  }

  return {
    uploads,
    pendingCount: uploads.filter(upload => !upload.errorMessage).length,
    addPhotos,
    sendUpload,
    removeUpload,
  };
}
