import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { Header } from '../components/common/Header';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { useSessionLifecycle } from '../hooks/useSession';
import { t } from '../i18n';
import { ProfileContext } from '../providers/profile';
import { useAccountQuery } from '../queries/account';
import { useProfileQuery } from '../queries/profile';
import { useSessionStore } from '../store/sessionStore';
import { colors } from '../theme';
import {
  accountScreens,
  onboardingScreens,
  signedOutScreens,
} from './accountScreens';
import { calendarScreens } from './calendarScreens';
import { chatScreens } from './chatScreens';
import { clientScreens } from './clientScreens';
import { formScreens } from './formScreens';
import { navigationRef } from './navigationRef';
import { notificationScreens } from './notificationScreens';
import { requestScreens } from './requestScreens';
import { Stack } from './routes';
import { studioScreens } from './studioScreens';
import { TabNavigator } from './TabNavigator';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    primary: colors.gold,
  },
};
const screenOptions = { headerShown: false };

function SignedInNavigator() {
  const accountQuery = useAccountQuery();
  const profileQuery = useProfileQuery(accountQuery.data?.isOnboarded ?? false);

  if (accountQuery.data && !accountQuery.data.isOnboarded) {
    return (
      <Stack.Navigator screenOptions={screenOptions}>
        {onboardingScreens}
      </Stack.Navigator>
    );
  }
  if (!profileQuery.data) {
    return (
      <Screen header={<Header isTab title={t('common.tabs.requests')} />}>
        <QueryFallback
          query={accountQuery.data ? profileQuery : accountQuery}
          shape="rows"
        />
      </Screen>
    );
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountScreens}
        {calendarScreens}
        {chatScreens}
        {clientScreens}
        {formScreens}
        {notificationScreens}
        {requestScreens}
        {studioScreens}
      </Stack.Navigator>
    </ProfileContext>
  );
}

export function RootNavigator() {
  useSessionLifecycle();
  const status = useSessionStore(state => state.status);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      {status === 'signedIn' && <SignedInNavigator />}
      {status === 'signedOut' && (
        <Stack.Navigator screenOptions={screenOptions}>
          {signedOutScreens}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
