import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { useFlashDesignsQuery } from '../../queries/flashDesigns';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { FlashDesignCard } from './FlashDesignCard';
import { galleryStyles } from './galleryStyles';

export function FlashDesignGrid() {
  const navigation = useNavigation();
  const query = useFlashDesignsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const openEditor = useCallback(
    (design: Schema<'FlashDesign'>) =>
      navigation.navigate('FlashDesignEditor', { design }),
    [navigation],
  );
  if (!query.data) {
    return <QueryFallback query={query} shape="grid" />;
  }

  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => (
        <FlashDesignCard design={item} onPress={openEditor} />
      )}
      numColumns={2}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={galleryStyles.list}
      ListEmptyComponent={
        <EmptyState
          icon={Sparkles}
          title={t('portfolio.flash.emptyTitle')}
          message={t('portfolio.flash.emptyMessage')}
        />
      }
    />
  );
}
