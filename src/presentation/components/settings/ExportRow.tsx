import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../hooks/useExportData';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { ListRow } from '../common/ListRow';

export function ExportRow() {
  const { exportData, isPending } = useExportData();
  return (
    <ListRow
      icon={Download}
      title={t('settings.data.export')}
      subtitle={t('settings.data.exportFormat')}
      accessory={isPending ? <ActivityIndicator color={colors.gold} /> : null}
      isDisabled={isPending}
      needsConnection
      onPress={exportData}
    />
  );
}
