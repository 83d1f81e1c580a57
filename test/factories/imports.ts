import type { ImportDraft } from '../../src/domain/ImportDraft';
import type { Schema } from '../../src/domain/schema';

export function buildImportFile(): Schema<'ImportFile'> {
  return {
    id: 'file-1',
    rowCount: 2,
    columns: [
      {
        header: 'Client',
        samples: ['Maya Okafor', 'Jonas Weber'],
        suggestedField: 'name',
      },
      { header: 'Upfront', samples: ['100'], suggestedField: 'ignore' },
    ],
  };
}

export function buildImportDraft(): ImportDraft {
  return { fileId: 'file-1', fields: ['name', 'ignore'] };
}

export function buildImportReport(
  overrides: Partial<Schema<'ImportReport'>> = {},
): Schema<'ImportReport'> {
  return {
    newClientCount: 2,
    newBookingCount: 1,
    duplicateRowCount: 0,
    pastBookingCount: 0,
    errorCount: 0,
    errors: [],
    sampleRows: [],
    ...overrides,
  };
}
