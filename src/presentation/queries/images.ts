import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '../../domain/device/FilePickers';
import { useApi } from '../providers/dependencies';

/** Uploads one image at a time. `progress` runs from 0 to 1. */
export function useUploadImageMutation() {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: PickedFile) =>
      api.uploadFile('/images', file, setProgress),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}
