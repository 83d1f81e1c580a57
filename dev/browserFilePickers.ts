import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../src/domain/device/FilePickers';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
    formPart: file,
  };
}

function pickFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = maxCount > 1;
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], toPickedFile).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  pickImages: maxCount => pickFiles('image/jpeg,image/png', maxCount),
  // A File does not survive the serialisation of a draft.
  isImageReadable: async file => file.formPart instanceof Blob,
};

export const browserDocumentPicker: DocumentPicker = {
  pickSpreadsheet: async () => (await pickFiles('.csv,.xlsx', 1))[0] ?? null,
};
