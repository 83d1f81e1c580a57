import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Coins from 'lucide-react-native/icons/coins';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { getTimezoneCity } from '../../../domain/WallClock';
import { AppText } from '../../components/common/AppText';
import { Header } from '../../components/common/Header';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { AccountSection } from '../../components/settings/AccountSection';
import { ClockFormatRow } from '../../components/settings/ClockFormatRow';
import { ExportRow } from '../../components/settings/ExportRow';
import { useSignOut } from '../../hooks/useSignOut';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useServices } from '../../providers/dependencies';
import { useProfile } from '../../providers/profile';
import { useAccountQuery } from '../../queries/account';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const account = useAccountQuery().data;
  const { timezone, currency } = useProfile();
  const { appVersion } = useServices();
  const signOut = useSignOut();

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        {account && <AccountSection account={account} />}
        <Section title={t('settings.preferences.title')}>
          <ListGroup>
            <ListRow
              icon={Bell}
              title={t('settings.preferences.notifications')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <ListRow
              icon={Globe}
              title={t('settings.timezone.label')}
              value={getTimezoneCity(timezone)}
              onPress={() => navigation.navigate('Timezone')}
            />
            <ClockFormatRow />
            <ListRow
              icon={Coins}
              title={t('settings.currency.label')}
              value={currency}
              onPress={() => navigation.navigate('Currency')}
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.data.title')}>
          <ListGroup>
            <ListRow
              icon={CalendarSync}
              title={t('settings.data.calendarFeed')}
              onPress={() => navigation.navigate('CalendarFeed')}
            />
            <ListRow
              icon={FileUp}
              title={t('settings.data.import')}
              onPress={() => navigation.navigate('Import')}
            />
            <ExportRow />
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            icon={LogOut}
            title={t('auth.signOut.action')}
            accessory={null}
            onPress={signOut}
          />
          <ListRow
            icon={Trash}
            title={t('settings.deletion.action')}
            isDestructive
            needsConnection
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </ListGroup>
        <AppText variant="secondary" selectable style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
