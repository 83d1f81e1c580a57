import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'accessory'
> {
  isExpanded: boolean;
  onToggle(): void;
}

/** A row that shows or hides the content after it. `accessory` goes before its chevron. */
export function DisclosureRow({
  isExpanded,
  onToggle,
  accessory,
  ...rowProps
}: Props) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle()}>
      <ListRow
        {...rowProps}
        accessory={
          <>
            {accessory}
            <Icon
              glyph={isExpanded ? ChevronUp : ChevronDown}
              color="textSecondary"
              size={18}
            />
          </>
        }
      />
    </Touchable>
  );
}
