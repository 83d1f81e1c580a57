import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { t } from '../i18n';
import { useApi } from '../providers/dependencies';
import { showToast } from '../store/toastStore';

/** `exportData` opens a signed link in the browser, which downloads all of the artist's data as a ZIP. */
export function useExportData() {
  const api = useApi();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { url } = await api.request('post', '/account/export-links', {});
      await Linking.openURL(url);
    },
    onSuccess: () => showToast(t('imports.exportStarted')),
  });
  return { exportData: () => mutate(), isPending };
}
