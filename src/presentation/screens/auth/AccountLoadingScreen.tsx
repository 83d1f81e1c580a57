import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import { useIsOffline } from '../../store/connectivityStore';

/** Shows while the account or the profile, whichever `query` reads, is neither cached nor loaded. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult }) {
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  return (
    <Screen
      header={<Header isTab title={t('auth.appName')} />}
      footer={
        (isOffline || query.isError) && (
          <Button
            label={t('auth.signOut.action')}
            variant="secondary"
            onPress={signOut}
          />
        )
      }
    >
      <QueryFallback query={query} shape="rows" />
    </Screen>
  );
}
