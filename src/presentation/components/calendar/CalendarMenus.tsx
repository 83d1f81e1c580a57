import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { LocalDate } from '../../../domain/WallClock';
import { t } from '../../i18n';
import { useIsOffline } from '../../store/connectivityStore';
import { IconButton } from '../common/IconButton';
import { type MenuItem, MenuSheet } from '../common/MenuSheet';

type MenuName = 'settings' | 'add';

/** The header buttons of the calendar. New entries default to `date`. */
export function CalendarMenus({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [openMenu, setOpenMenu] = useState<MenuName>();

  const itemsByMenu: Record<MenuName, MenuItem[]> = {
    settings: [
      {
        title: t('availability.title'),
        icon: Clock,
        onPress: () => navigation.navigate('Availability'),
      },
      {
        title: t('calendar.feed.title'),
        subtitle: t('calendar.feed.menuHint'),
        icon: CalendarSync,
        onPress: () => navigation.navigate('CalendarFeed'),
      },
    ],
    add: [
      {
        title: t('appointments.newBooking.title'),
        icon: CalendarPlus,
        onPress: () => navigation.navigate('NewBooking', { date }),
      },
      {
        title: t('appointments.newBooking.walkIn'),
        icon: DoorOpen,
        onPress: () => navigation.navigate('NewBooking', { isWalkIn: true }),
      },
      {
        title: t('calendar.block.add'),
        icon: Ban,
        onPress: () => navigation.navigate('BlockEditor', { date }),
      },
    ],
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('calendar.settings')}
        onPress={() => setOpenMenu('settings')}
      />
      <IconButton
        icon={Plus}
        label={t('calendar.add')}
        isDisabled={isOffline}
        onPress={() => setOpenMenu('add')}
      />
      {openMenu && (
        <MenuSheet
          title={t(`calendar.${openMenu}`)}
          items={itemsByMenu[openMenu]}
          onClose={() => setOpenMenu(undefined)}
        />
      )}
    </>
  );
}
