import { useIsOffline } from '../store/connectivityStore';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * `useUnsavedChangesGuard` for a screen that stores its changes as a draft. Offline, where the
 * draft cannot be saved, the screen closes without the question and the draft stays.
 */
export function useDraftGuard(hasDraft: boolean, discardDraft: () => void) {
  const isOffline = useIsOffline();
  return useUnsavedChangesGuard(hasDraft && !isOffline, discardDraft);
}
