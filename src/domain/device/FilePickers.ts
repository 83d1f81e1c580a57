export interface PickedFile {
  /** A local address from which the file can be displayed. */
  uri: string;
  name: string;
  sizeBytes: number;
  /** The value that `FormData.append` takes for this file. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export class PhotoAccessDeniedError extends Error {
  constructor() {
    super('Photo library permission is denied');
  }
}

export interface ImagePicker {
  /** Resolves empty on cancellation. Rejects with `PhotoAccessDeniedError` without permission. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /** Resolves false once the system has deleted `file`, which is a temporary copy. */
  isImageReadable(file: PickedFile): Promise<boolean>;
}

export interface DocumentPicker {
  /** Picks a CSV or XLSX file. Resolves null on cancellation. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
