import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { ClientContactSection } from '../../components/clients/ClientContactSection';
import { ClientHistorySection } from '../../components/clients/ClientHistorySection';
import { ClientMenuButton } from '../../components/clients/ClientMenuButton';
import { ClientNotesSection } from '../../components/clients/ClientNotesSection';
import { ClientSummaryCard } from '../../components/clients/ClientSummaryCard';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useClientHistory } from '../../queries/clientHistory';
import { useClientQuery } from '../../queries/clients';

export function ClientDetailScreen({
  navigation,
  route,
}: RouteProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const clientQuery = useClientQuery(clientId);
  const history = useClientHistory(clientId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([clientQuery.refetch(), history.query.refetch()]),
  );
  const title = t('clients.detail.title');

  return (
    <QueryScreen query={clientQuery} title={title} shape="detail">
      {client => (
        <Screen
          savedAt={clientQuery.dataUpdatedAt}
          header={
            <Header
              title={title}
              actions={<ClientMenuButton client={client} />}
            />
          }
          footer={
            <Button
              label={t('clients.detail.newBooking')}
              icon={CalendarPlus}
              needsConnection
              onPress={() => navigation.navigate('NewBooking', { clientId })}
            />
          }
        >
          <ScrollContent refreshControl={refreshControl}>
            <ClientSummaryCard client={client} />
            {client.allergyWarnings.length > 0 && (
              <Notice
                isWarning
                title={t('clients.allergies')}
                message={client.allergyWarnings.join('\n')}
              />
            )}
            {client.isSubmissionDenied && (
              <Notice
                icon={Ban}
                title={t('clients.blocked')}
                message={t('clients.detail.blockedMessage')}
              />
            )}
            <ClientNotesSection client={client} />
            <ClientContactSection client={client} />
            <ClientHistorySection {...history} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
