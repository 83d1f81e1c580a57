import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import { ActivityIndicator } from 'react-native';
import type { NextSlotOffer } from '../../hooks/useNextSlotOffer';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface Props {
  offer: NextSlotOffer;
  onPress(): void;
}

export function NextSlotRow({ offer, onPress }: Props) {
  return (
    <ListRow
      icon={CalendarClock}
      title={t('chat.nextSlot.share')}
      subtitle={offer.description}
      accessory={
        offer.isSending ? (
          <ActivityIndicator color={colors.gold} />
        ) : (
          <Icon glyph={Send} color="textSecondary" size={18} />
        )
      }
      isDisabled={!offer.hasSlot || offer.isSending}
      needsConnection
      onPress={onPress}
    />
  );
}
