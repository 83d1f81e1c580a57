import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ label, description, isSelected, onPress }: Props) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow
        title={label}
        subtitle={description}
        accessory={isSelected && <Icon glyph={Check} color="gold" />}
      />
    </Touchable>
  );
}
