import Images from 'lucide-react-native/icons/images';
import { FlatList } from 'react-native';
import type { PortfolioUpload } from '../../hooks/usePortfolioUploads';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { t } from '../../i18n';
import { usePortfolioItemsQuery } from '../../queries/portfolioItems';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { galleryStyles } from './galleryStyles';
import { PortfolioItemTile } from './PortfolioItemTile';
import { PortfolioUploadTile } from './PortfolioUploadTile';

interface Props {
  uploads: PortfolioUpload[];
  onRetryUpload(upload: PortfolioUpload): void;
  onRemoveUpload(uploadId: string): void;
}

export function PortfolioItemGrid({
  uploads,
  onRetryUpload,
  onRemoveUpload,
}: Props) {
  const query = usePortfolioItemsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data;
  if (!items) {
    return <QueryFallback query={query} shape="grid" />;
  }
  const unsavedUploads = uploads.filter(
    upload => !items.some(item => item.id === upload.id),
  );

  return (
    <FlatList
      data={[...unsavedUploads, ...items]}
      numColumns={3}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerStyle={galleryStyles.list}
      ListEmptyComponent={
        <EmptyState
          icon={Images}
          title={t('portfolio.items.emptyTitle')}
          message={t('portfolio.items.emptyMessage')}
        />
      }
      renderItem={({ item, index }) =>
        'file' in item ? (
          <PortfolioUploadTile
            upload={item}
            onRetry={() => onRetryUpload(item)}
            onRemove={() => onRemoveUpload(item.id)}
          />
        ) : (
          <PortfolioItemTile item={item} index={index} />
        )
      }
    />
  );
}
