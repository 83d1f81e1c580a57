import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { colors, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  /** Names the item in the label of the drag handle. */
  label: string;
  index: number;
  itemCount: number;
  isDragging: boolean;
  onDragStart(): void;
  onMove(fromIndex: number, toIndex: number): void;
  onPress?(): void;
}

/** A row of a `ReorderableList`. It moves by its handle, a long press or accessibility actions. */
export function ReorderableCard({
  label,
  index,
  itemCount,
  isDragging,
  onDragStart,
  onMove,
  onPress,
  children,
}: PropsWithChildren<Props>) {
  const moveActions = [
    { name: 'moveUp', label: t('common.reorder.moveUp'), toIndex: index - 1 },
    {
      name: 'moveDown',
      label: t('common.reorder.moveDown'),
      toIndex: index + 1,
    },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);

  function runMoveAction(actionName: string): void {
    const action = moveActions.find(({ name }) => name === actionName);
    if (action) {
      onMove(index, action.toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('common.reorder.moved', {
          position: action.toIndex + 1,
          total: itemCount,
        }),
      );
    }
  }

  return (
    <Card style={[styles.card, isDragging && styles.dragging]}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        aria-label={t('common.reorder.dragHandle', { label })}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon glyph={GripVertical} color="textSecondary" />
      </Touchable>
      <Touchable
        accessibilityActions={moveActions.map(action => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={event =>
          runMoveAction(event.nativeEvent.actionName)
        }
        onPress={onPress}
        onLongPress={onDragStart}
        style={styles.content}
      >
        {children}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    padding: 0,
  },
  dragging: {
    borderColor: colors.gold,
    backgroundColor: colors.raised,
    transform: [{ scale: 1.03 }],
  },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
});
