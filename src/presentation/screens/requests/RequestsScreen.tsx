import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countTabRequests,
  getTabStatuses,
  REQUEST_TABS,
} from '../../../domain/requestTabs';
import { EmailVerificationPrompt } from '../../components/auth/EmailVerificationPrompt';
import { IconButton } from '../../components/common/IconButton';
import { NoResultsState } from '../../components/common/NoResultsState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { EmptyTabState } from '../../components/requests/EmptyTabState';
import { FirstUseState } from '../../components/requests/FirstUseState';
import { RequestRow } from '../../components/requests/RequestRow';
import { RequestsHeader } from '../../components/requests/RequestsHeader';
import { StatusTabs } from '../../components/requests/StatusTabs';
import { FilterChips } from '../../components/triage/FilterChips';
import { NoMatchesState } from '../../components/triage/NoMatchesState';
import { TriageToolbar } from '../../components/triage/TriageToolbar';
import { t } from '../../i18n';
import { useRequestCountsQuery } from '../../queries/requestCounts';
import { useRequestListQuery } from '../../queries/requestList';
import { useRequestFilterStore } from '../../store/requestFilterStore';
import {
  selectRequestTab,
  useRequestTabStore,
} from '../../store/requestTabStore';
import { spacing } from '../../theme';

export function RequestsScreen() {
  const navigation = useNavigation();
  const { tab } = useRequestTabStore();
  const [search, setSearch] = useState('');
  const criteria = useRequestFilterStore();
  const filter = search
    ? { ...criteria, search }
    : { ...criteria, status: getTabStatuses(tab) };
  const listQuery = useRequestListQuery(filter);
  const { data: counts, refetch: refetchCounts } = useRequestCountsQuery();

  const hasRows = Boolean(listQuery.data?.pages[0]?.items.length);
  const hasCriteria = Object.values(criteria).some(
    value => value !== undefined,
  );
  const isFirstUse =
    !hasRows &&
    !search &&
    counts !== undefined &&
    REQUEST_TABS.every(candidate => countTabRequests(counts, candidate) === 0);

  function renderEmptyState() {
    if (search) {
      return <NoResultsState search={search} />;
    }
    if (isFirstUse) {
      return <FirstUseState />;
    }
    return hasCriteria && counts && countTabRequests(counts, tab) > 0 ? (
      <NoMatchesState />
    ) : (
      <EmptyTabState tab={tab} onSelectTab={selectRequestTab} />
    );
  }

  return (
    <Screen
      header={<RequestsHeader hasShareButton={!isFirstUse} />}
      savedAt={listQuery.dataUpdatedAt}
    >
      <View style={styles.controls}>
        {!isFirstUse && (
          <View style={styles.searchLine}>
            <View style={styles.searchField}>
              <SearchField
                placeholder={t('requests.list.search')}
                onSearch={setSearch}
              />
            </View>
            <IconButton
              icon={SlidersHorizontal}
              label={t('triage.filter.title')}
              onPress={() => navigation.navigate('RequestFilter')}
            />
          </View>
        )}
        {!search && (
          <StatusTabs value={tab} counts={counts} onChange={selectRequestTab} />
        )}
        {hasCriteria && <FilterChips criteria={criteria} />}
      </View>
      <PagedList
        key={JSON.stringify(filter)}
        testID="request-list"
        query={listQuery}
        onRefresh={refetchCounts}
        renderItem={({ item }) => (
          <RequestRow request={item} isStatusHidden={!search} />
        )}
        ListHeaderComponent={
          <>
            <EmailVerificationPrompt />
            {hasRows && !search && <TriageToolbar tab={tab} filter={filter} />}
          </>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingBottom: spacing.xs },
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  searchField: { flex: 1 },
  listHeader: { gap: 10 },
});
