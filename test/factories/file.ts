import type { PickedFile } from '../../src/domain/device/FilePickers';

export function buildPickedFile(
  overrides: Partial<PickedFile> = {},
): PickedFile {
  return {
    uri: 'file:///moth.jpg',
    name: 'moth.jpg',
    sizeBytes: 4,
    formPart: new Blob(['moth']),
    ...overrides,
  };
}
