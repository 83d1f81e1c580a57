import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { useClientListQuery } from '../../queries/clients';
import { spacing } from '../../theme';
import { NoResultsState } from '../common/NoResultsState';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { ClientRow } from './ClientRow';

interface Props {
  /** Shows when the artist has no clients at all. */
  emptyState: ReactElement;
  onSelect(client: Schema<'ClientSummary'>): void;
}

export function ClientSearchList({ emptyState, onSelect }: Props) {
  const [search, setSearch] = useState('');
  const query = useClientListQuery(search);
  const hasNoClients =
    search === '' &&
    !query.isPlaceholderData &&
    query.data?.pages[0]?.items.length === 0;

  return (
    <>
      {!hasNoClients && (
        <View style={styles.search}>
          <SearchField placeholder={t('clients.search')} onSearch={setSearch} />
        </View>
      )}
      <PagedList
        query={query}
        keyExtractor={client => client.id}
        renderItem={({ item }) => (
          <ClientRow client={item} onPress={onSelect} />
        )}
        ListEmptyComponent={
          search ? <NoResultsState search={search} /> : emptyState
        }
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  rows: { gap: spacing.sm },
});
