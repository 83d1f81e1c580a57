import { type Ref, useState } from 'react';
import DraggableFlatList, {
  type DraggableFlatListProps,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

/** Greater than the travel that starts a scroll or the iOS back swipe, so that those take priority. */
const IDLE_ACTIVATION_DISTANCE = 20;

/** Less than the travel that starts a scroll, so that a lifted card follows the finger at once. */
const DRAGGING_ACTIVATION_DISTANCE = 1;

/** A list of `ReorderableCard` rows. */
export function ReorderableList<Item>({
  onDragEnd,
  ...listProps
}: Omit<DraggableFlatListProps<Item>, 'activationDistance' | 'onDragBegin'> & {
  ref?: Ref<FlatList<Item>>;
}) {
  const [isDragging, setIsDragging] = useState(false);
  return (
    <DraggableFlatList
      {...listProps}
      activationDistance={
        isDragging ? DRAGGING_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE
      }
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={result => {
        setIsDragging(false);
        onDragEnd?.(result);
      }}
    />
  );
}
