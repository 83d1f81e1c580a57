import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Omit<ListRowProps, 'accessory'> {
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** A sheet of actions. The chosen one runs after the sheet has closed. */
export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <View>
          {items.map(item => (
            <ListRow
              key={item.title}
              {...item}
              accessory={null}
              onPress={() => close(item.onPress)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
