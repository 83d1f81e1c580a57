import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { flattenPages } from '../../queries/pagination';
import type { useRequestListQuery } from '../../queries/requestList';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';
import { RequestRow } from '../requests/RequestRow';

export function ClientHistorySection({
  query,
}: {
  query: ReturnType<typeof useRequestListQuery>;
}) {
  const requests = flattenPages(query.data);

  return (
    <Section title={t('clients.detail.history')}>
      {!query.data && (
        <View style={styles.fallback}>
          <QueryFallback query={query} shape="rows" />
        </View>
      )}
      {query.data && requests.length === 0 && (
        <Notice icon={Calendar} message={t('clients.detail.emptyHistory')} />
      )}
      {requests.map(request => (
        <RequestRow key={request.id} request={request} />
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

const styles = StyleSheet.create({
  // The fallback has its own gutters, and its skeleton fills the height that it is given.
  fallback: { minHeight: 98, marginHorizontal: -spacing.gutter },
});
