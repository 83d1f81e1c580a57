import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { moveItem } from '../../../domain/listOrder';
import { Button } from '../../components/common/Button';
import { Header } from '../../components/common/Header';
import { MenuSheet } from '../../components/common/MenuSheet';
import { ReorderableList } from '../../components/common/ReorderableList';
import { Screen } from '../../components/common/Screen';
import { PortfolioOrderRow } from '../../components/portfolio/PortfolioOrderRow';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useReorderPortfolioMutation } from '../../queries/portfolioItems';
import { showToast } from '../../store/toastStore';

export function PortfolioOrderScreen({
  navigation,
  route,
}: RouteProps<'PortfolioOrder'>) {
  const savedItems = route.params.items;
  const [items, setItems] = useState(savedItems);
  const [menuIndex, setMenuIndex] = useState<number>();
  const reorderPortfolio = useReorderPortfolioMutation();
  const guard = useUnsavedChangesGuard(
    items.some((item, index) => item !== savedItems[index]),
  );

  const movePhoto = useCallback(
    (fromIndex: number, toIndex: number) =>
      setItems(current => moveItem(current, fromIndex, toIndex)),
    [],
  );

  const saveOrder = () =>
    reorderPortfolio.mutate(
      items.map(item => item.id),
      {
        onSuccess() {
          showToast(t('portfolio.order.saved'));
          guard.allowLeaving();
          navigation.goBack();
        },
      },
    );

  return (
    <Screen
      header={
        <Header
          title={t('portfolio.order.title')}
          subtitle={t('portfolio.order.subtitle')}
        />
      }
      footer={
        <Button
          label={t('portfolio.order.save')}
          isBusy={reorderPortfolio.isPending}
          needsConnection
          onPress={saveOrder}
        />
      }
    >
      <ReorderableList
        data={items}
        keyExtractor={item => item.id}
        onDragEnd={({ data }) => setItems(data)}
        containerStyle={styles.list}
        renderItem={({ item, drag, isActive }) => (
          <PortfolioOrderRow
            item={item}
            index={items.indexOf(item)}
            itemCount={items.length}
            isDragging={isActive}
            onDragStart={drag}
            onMove={movePhoto}
            onPress={setMenuIndex}
          />
        )}
      />
      {menuIndex !== undefined && (
        <MenuSheet
          title={t('common.photos.position', {
            position: menuIndex + 1,
            total: items.length,
          })}
          items={[
            {
              title: t('portfolio.order.moveToStart'),
              icon: ArrowUpToLine,
              onPress: () => movePhoto(menuIndex, 0),
            },
            {
              title: t('portfolio.order.moveToEnd'),
              icon: ArrowDownToLine,
              onPress: () => movePhoto(menuIndex, items.length - 1),
            },
          ]}
          onClose={() => setMenuIndex(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
