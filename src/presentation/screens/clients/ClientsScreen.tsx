import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import type { Schema } from '../../../domain/schema';
import { ClientSearchList } from '../../components/clients/ClientSearchList';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { t } from '../../i18n';
import { useClientListQuery } from '../../queries/clients';
import { useIsOffline } from '../../store/connectivityStore';

export function ClientsScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data, dataUpdatedAt } = useClientListQuery('');
  const hasNoClients = data?.pages[0]?.items.length === 0;

  const openNewClient = () => navigation.navigate('NewClient');
  const openImport = () => navigation.navigate('Import');
  const openClient = useCallback(
    ({ id }: Schema<'ClientSummary'>) =>
      navigation.navigate('ClientDetail', { clientId: id }),
    [navigation],
  );

  return (
    <Screen
      savedAt={dataUpdatedAt}
      header={
        <Header
          isTab
          title={t('common.tabs.clients')}
          actions={
            !hasNoClients && (
              <>
                <IconButton
                  icon={FileUp}
                  label={t('clients.import')}
                  isDisabled={isOffline}
                  onPress={openImport}
                />
                <IconButton
                  icon={Plus}
                  label={t('clients.add')}
                  isDisabled={isOffline}
                  onPress={openNewClient}
                />
              </>
            )
          }
        />
      }
    >
      <ClientSearchList
        onSelect={openClient}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('clients.empty.title')}
            message={t('clients.empty.message')}
          >
            <Button
              label={t('clients.add')}
              icon={Plus}
              needsConnection
              onPress={openNewClient}
            />
            <Button
              label={t('clients.import')}
              icon={FileUp}
              variant="secondary"
              needsConnection
              onPress={openImport}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
