import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { FlashDesignGrid } from '../../components/portfolio/FlashDesignGrid';
import { PortfolioItemGrid } from '../../components/portfolio/PortfolioItemGrid';
import { usePortfolioUploads } from '../../hooks/usePortfolioUploads';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { usePortfolioItemsQuery } from '../../queries/portfolioItems';
import { spacing } from '../../theme';

const TABS = ['items', 'flash'] as const;

export function PortfolioScreen({ navigation }: RouteProps<'Portfolio'>) {
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('items');
  const itemsQuery = usePortfolioItemsQuery();
  const items = itemsQuery.data ?? [];
  const { uploads, pendingCount, addPhotos, sendUpload, removeUpload } =
    usePortfolioUploads(items.length);
  const isItemsTab = selectedTab === 'items';

  return (
    <Screen
      savedAt={itemsQuery.dataUpdatedAt}
      header={
        <Header
          title={t('portfolio.title')}
          actions={
            isItemsTab &&
            items.length > 1 && (
              <IconButton
                icon={ArrowUpDown}
                label={t('portfolio.order.title')}
                isDisabled={pendingCount > 0}
                onPress={() => navigation.navigate('PortfolioOrder', { items })}
              />
            )
          }
        />
      }
      footer={
        isItemsTab ? (
          <Button
            label={
              pendingCount > 0
                ? t('portfolio.upload.pendingCount', { count: pendingCount })
                : t('portfolio.items.add')
            }
            icon={Plus}
            isBusy={pendingCount > 0}
            isDisabled={!itemsQuery.data}
            needsConnection
            onPress={addPhotos}
          />
        ) : (
          <Button
            label={t('portfolio.flash.add')}
            icon={Plus}
            needsConnection
            onPress={() => navigation.navigate('FlashDesignEditor', {})}
          />
        )
      }
    >
      <ChipRow role="tablist" style={styles.tabs}>
        {TABS.map(tab => (
          <Chip
            key={tab}
            role="tab"
            label={t(`portfolio.tabs.${tab}`)}
            isSelected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </ChipRow>
      {isItemsTab ? (
        <PortfolioItemGrid
          uploads={uploads}
          onRetryUpload={sendUpload}
          onRemoveUpload={removeUpload}
        />
      ) : (
        <FlashDesignGrid />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
