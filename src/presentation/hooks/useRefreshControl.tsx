import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOffline } from '../store/connectivityStore';
import { colors } from '../theme';

/** Returns the `refreshControl` of a list. It spins for a pull, never for a background refetch. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();

  const startRefresh = () => {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={startRefresh}
      tintColor={colors.gold}
      colors={[colors.gold]}
      progressBackgroundColor={colors.raised}
    />
  );
}
