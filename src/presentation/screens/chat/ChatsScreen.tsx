import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { ChatRow } from '../../components/chat/ChatRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { NoResultsState } from '../../components/common/NoResultsState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { t } from '../../i18n';
import { useChatsQuery } from '../../queries/chats';
import { spacing } from '../../theme';

function renderRow({ item }: ListRenderItemInfo<Schema<'Chat'>>) {
  return <ChatRow chat={item} />;
}

function NoChatsState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
    >
      <Button
        label={t('chat.list.openRequests')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
      />
    </EmptyState>
  );
}

export function ChatsScreen() {
  const [search, setSearch] = useState('');
  const query = useChatsQuery(search);

  return (
    <Screen
      header={<Header isTab title={t('common.tabs.chats')} />}
      savedAt={query.dataUpdatedAt}
    >
      <View style={styles.search}>
        <SearchField placeholder={t('chat.list.search')} onSearch={setSearch} />
      </View>
      <PagedList
        query={query}
        keyExtractor={chat => chat.requestId}
        renderItem={renderRow}
        ListEmptyComponent={
          search ? <NoResultsState search={search} /> : <NoChatsState />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
