import Check from 'lucide-react-native/icons/check';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { ImportCounts } from '../../components/imports/ImportCounts';
import { ImportErrorSection } from '../../components/imports/ImportErrorSection';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';

export function ImportResultScreen({
  navigation,
  route,
}: RouteProps<'ImportResult'>) {
  const { report } = route.params;
  const hasNewRecords = report.newClientCount + report.newBookingCount > 0;

  return (
    <Screen
      header={<Header title={t('imports.title')} />}
      footer={
        <Button
          label={t('imports.result.openClients')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Clients' })}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={Check}
          title={t(
            `imports.result.${hasNewRecords ? 'title' : 'unchangedTitle'}`,
          )}
          message={t('imports.result.message')}
        />
        <ImportCounts report={report} />
        <ImportErrorSection report={report} />
      </ScrollContent>
    </Screen>
  );
}
