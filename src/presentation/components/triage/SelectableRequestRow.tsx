import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import type { Schema } from '../../../domain/schema';
import { Icon } from '../common/Icon';
import { RequestCard } from '../requests/RequestCard';

interface Props {
  request: Schema<'RequestSummary'>;
  isSelected: boolean;
  onToggle(requestId: string): void;
}

export const SelectableRequestRow = memo(
  ({ request, isSelected, onToggle }: Props) => (
    <RequestCard
      role="checkbox"
      aria-checked={isSelected}
      variant={isSelected ? 'selected' : 'solid'}
      request={request}
      isStatusHidden
      accessory={
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'gold' : 'textSecondary'}
          size={22}
        />
      }
      onPress={() => onToggle(request.id)}
    />
  ),
);
