import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../../domain/device/FilePickers';

// File providers also label CSV files as plain text or as Excel.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.plainText,
  types.xls,
].flat();

export const nativeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [file] = await pick({ type: SPREADSHEET_TYPES });
      const { uri } = file;
      const name = file.name ?? 'import';
      return {
        uri,
        name,
        sizeBytes: file.size ?? 0,
        formPart: { uri, name, type: 'application/octet-stream' },
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
