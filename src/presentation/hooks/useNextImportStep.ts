import { useNavigation } from '@react-navigation/native';
import type { ImportDraft } from '../../domain/ImportDraft';
import { usePreviewImportMutation } from '../queries/imports';

/**
 * `openNextStep` previews `draft`, then opens the question that the report raises, or else the
 * preview. It rejects when the server refuses the options.
 */
export function useNextImportStep() {
  const navigation = useNavigation();
  const previewImport = usePreviewImportMutation();

  async function openNextStep(draft: ImportDraft): Promise<void> {
    const report = await previewImport.mutateAsync(draft);
    if (!navigation.isFocused()) {
      return;
    }
    if (report.ambiguousDate) {
      navigation.navigate('ImportDateOrder', {
        draft,
        cell: report.ambiguousDate,
      });
    } else if (report.nationalPhoneNumber) {
      navigation.navigate('ImportCallingCode', {
        draft,
        cell: report.nationalPhoneNumber,
      });
    } else {
      navigation.navigate('ImportPreview', { draft, report });
    }
  }

  return { openNextStep, isPending: previewImport.isPending };
}
