import { useEffect, useMemo } from 'react';
import {
  createFormDraft,
  type FormDraft,
  type FormPurpose,
  hasSameContent,
} from '../../domain/formDraft';
import type { Schema } from '../../domain/schema';
import { discardFormDraft, useFormDraftStore } from '../store/formDraftStore';

export interface FormDraftState {
  draft: FormDraft;
  hasUnsavedChanges: boolean;
}

/** Returns the stored draft of a form, or the content of `savedForm` while there is none. */
export function useFormDraft(
  purpose: FormPurpose,
  savedForm: Schema<'FormVersion' | 'ConsentForm'>,
): FormDraftState {
  const savedContent = useMemo(
    () => createFormDraft(purpose, savedForm),
    [purpose, savedForm],
  );
  const storedDraft = useFormDraftStore(state => state.draftsByKey[purpose]);
  const draft = storedDraft ?? savedContent;
  const hasUnsavedChanges = !hasSameContent(draft, savedContent);

  // A draft whose edits were undone would later hide a version saved on another phone.
  useEffect(() => {
    if (storedDraft && !hasUnsavedChanges) {
      discardFormDraft(purpose);
    }
  }, [storedDraft, hasUnsavedChanges, purpose]);

  return { draft, hasUnsavedChanges };
}
