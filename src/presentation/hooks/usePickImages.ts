import { Linking } from 'react-native';
import {
  PhotoAccessDeniedError,
  type PickedFile,
} from '../../domain/device/FilePickers';
import { t } from '../i18n';
import { useServices } from '../providers/dependencies';
import { requestConfirmation } from '../store/confirmationStore';
import { showError, showErrorMessage } from '../store/toastStore';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

async function explainDeniedAccess(): Promise<void> {
  const shouldOpenSettings = await requestConfirmation({
    title: t('common.photos.deniedTitle'),
    message: t('common.photos.deniedMessage'),
    confirmLabel: t('common.openSettings'),
  });
  if (shouldOpenSettings) {
    await Linking.openSettings();
  }
}

/** Returns a function that opens the photo picker. It explains any failure, and resolves with the usable images. */
export function usePickImages(): (maxCount: number) => Promise<PickedFile[]> {
  const { imagePicker } = useServices();

  return async maxCount => {
    try {
      const files = await imagePicker.pickImages(maxCount);
      const oversizedFile = files.find(
        file => file.sizeBytes > MAX_IMAGE_BYTES,
      );
      if (oversizedFile) {
        showErrorMessage(
          t('common.photos.tooLarge', { name: oversizedFile.name }),
        );
      }
      return files.filter(file => file.sizeBytes <= MAX_IMAGE_BYTES);
    } catch (error) {
      if (error instanceof PhotoAccessDeniedError) {
        await explainDeniedAccess();
      } else {
        showError(error);
      }
      return [];
    }
  };
}
