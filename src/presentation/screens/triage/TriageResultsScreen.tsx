import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { sortResultsBySeverity } from '../../../domain/triage';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import { formatTriageOutcome } from '../../i18n/requestText';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const ResultRow = memo(({ result }: { result: Schema<'TriageResult'> }) => {
  const navigation = useNavigation();
  const { requestId, decision, detail, isClientNotified } = result;
  return (
    <ListGroup>
      <ListRow
        title={result.clientName || t('triage.results.deletedRequest')}
        subtitle={isClientNotified ? t('triage.results.messaged') : detail}
        accessory={
          result.isApplied ? (
            <Badge
              label={t(`triage.results.outcome.${decision}`)}
              tone={decision === 'decline' ? 'neutral' : 'gold'}
            />
          ) : (
            <Badge label={t('triage.results.refused')} tone="danger" />
          )
        }
        onPress={() => navigation.navigate('RequestDetail', { requestId })}
      />
    </ListGroup>
  );
});

export function TriageResultsScreen({
  navigation,
  route,
}: RouteProps<'TriageResults'>) {
  const { results } = route.params;
  const notifiedCount = results.filter(
    result => result.isClientNotified,
  ).length;
  const isComplete = results.every(result => result.isApplied);

  return (
    <Screen
      header={<Header title={t('triage.results.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <FlatList
        data={sortResultsBySeverity(results)}
        keyExtractor={result => result.requestId}
        renderItem={({ item }) => <ResultRow result={item} />}
        ListHeaderComponent={
          <EmptyState
            icon={isComplete ? CheckCheck : TriangleAlert}
            title={formatTriageOutcome(results)}
            message={t('triage.results.notified', { count: notifiedCount })}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
