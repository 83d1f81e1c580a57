import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { RequestTab } from '../../../domain/requestTabs';
import { useShareBookingLink } from '../../hooks/useShareBookingLink';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface Props {
  tab: RequestTab;
  onSelectTab(tab: RequestTab): void;
}

export function EmptyTabState({ tab, onSelectTab }: Props) {
  const navigation = useNavigation();
  const shareBookingLink = useShareBookingLink();
  const newTabAction = {
    label: t('requests.emptyTab.showNew'),
    onPress: () => onSelectTab('new'),
  };
  const { icon, ...action } = {
    new: { icon: Inbox, label: t('common.share'), onPress: shareBookingLink },
    consultation: { icon: MessagesSquare, ...newTabAction },
    slotOffered: { icon: CalendarClock, ...newTabAction },
    confirmed: {
      icon: CalendarCheck,
      label: t('requests.emptyTab.newBooking'),
      onPress: () => navigation.navigate('NewBooking', {}),
    },
    completed: {
      icon: CircleCheck,
      label: t('requests.emptyTab.showConfirmed'),
      onPress: () => onSelectTab('confirmed'),
    },
    closed: { icon: Archive, ...newTabAction },
  }[tab];

  return (
    <EmptyState
      icon={icon}
      title={t(`requests.emptyTab.${tab}.title`)}
      message={t(`requests.emptyTab.${tab}.message`)}
    >
      <Button variant="secondary" {...action} />
    </EmptyState>
  );
}
