import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useIsOffline } from '../../store/connectivityStore';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** The one-line counterpart of `QueryFallback`, for a query that fills part of a card or a sheet. */
export function InlineQueryFallback({ query }: { query: UseQueryResult }) {
  const isOffline = useIsOffline();

  if (!isOffline && !query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.gold}
        style={styles.row}
      />
    );
  }
  return (
    <View style={styles.row}>
      <AppText variant="secondary" style={styles.text}>
        {isOffline
          ? t('common.offline.emptyTitle')
          : t('common.errors.loadTitle')}
      </AppText>
      {!isOffline && (
        <Button
          label={t('common.retry')}
          variant="link"
          isCompact
          onPress={query.refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
