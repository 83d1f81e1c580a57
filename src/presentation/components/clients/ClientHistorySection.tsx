import Calendar from 'lucide-react-native/icons/calendar';
import { t } from '../../i18n';
import type { ClientHistory } from '../../queries/clientHistory';
import { Button } from '../common/Button';
import { InlineQueryFallback } from '../common/InlineQueryFallback';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { ClientHistoryRow } from './ClientHistoryRow';

export function ClientHistorySection({ query, requests }: ClientHistory) {
  return (
    <Section title={t('clients.detail.history')}>
      {!query.data && <InlineQueryFallback query={query} />}
      {query.data && requests.length === 0 && (
        <Notice icon={Calendar} message={t('clients.detail.emptyHistory')} />
      )}
      {requests.map(request => (
        <ClientHistoryRow key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          label={t('clients.detail.showOlder')}
          variant="secondary"
          isBusy={query.isFetchingNextPage}
          needsConnection
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
