import type { Schema } from './schema';

/** An uploaded file, with the options that have been chosen for it so far. */
export interface ImportDraft extends Schema<'ImportOptions'> {
  fileId: string;
}
