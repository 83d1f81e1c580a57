import { useIsFocused, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ChipScroller } from '../../components/requests/ChipScroller';
import { SelectableRequestRow } from '../../components/triage/SelectableRequestRow';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useRequestSnapshotQuery } from '../../queries/triage';
import { spacing } from '../../theme';

function RequestSelection({
  requests,
}: {
  requests: Schema<'RequestSummary'>[];
}) {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const count = selectedIds.length;
  // Without focus, this screen is being closed by the one that declined the selection.
  useUnsavedChangesGuard(useIsFocused() && count > 0);

  const selectRequests = (selected: Schema<'RequestSummary'>[]) =>
    setSelectedIds(selected.map(({ id }) => id));
  const toggleRequest = useCallback(
    (requestId: string) =>
      setSelectedIds(ids =>
        ids.includes(requestId)
          ? ids.filter(id => id !== requestId)
          : [...ids, requestId],
      ),
    [],
  );

  return (
    <Screen
      header={
        <Header
          title={t('triage.selection.title')}
          subtitle={t('triage.selection.count', {
            count,
            total: requests.length,
          })}
          actions={
            count > 0 && (
              <Button
                label={t('triage.selection.none')}
                variant="link"
                onPress={() => selectRequests([])}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('triage.selection.decline')}
          variant="danger"
          isDisabled={count === 0}
          needsConnection
          onPress={() =>
            navigation.navigate('BulkDecline', { requestIds: selectedIds })
          }
        />
      }
    >
      <View style={styles.shortcuts}>
        <ChipScroller>
          <Chip
            label={t('triage.selection.all')}
            onPress={() => selectRequests(requests)}
          />
          {requests.some(request => request.isShortlisted) && (
            <Chip
              label={t('triage.selection.allButShortlisted')}
              onPress={() =>
                selectRequests(
                  requests.filter(request => !request.isShortlisted),
                )
              }
            />
          )}
        </ChipScroller>
      </View>
      <FlatList
        data={requests}
        extraData={selectedIds}
        renderItem={({ item }) => (
          <SelectableRequestRow
            request={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={toggleRequest}
          />
        )}
        windowSize={9}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t('triage.selection.emptyTitle')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function RequestSelectionScreen({
  route,
}: RouteProps<'RequestSelection'>) {
  const query = useRequestSnapshotQuery(route.params.filter);
  return (
    <QueryScreen query={query} title={t('triage.selection.title')} shape="rows">
      {requests => <RequestSelection requests={requests} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingBottom: spacing.xs },
  list: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
