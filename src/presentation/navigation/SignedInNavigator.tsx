import { useState } from 'react';
import { useRevokedPasswordNotice } from '../hooks/useRevokedPasswordNotice';
import { ProfileContext } from '../providers/profile';
import { useAccountQuery } from '../queries/account';
import { useProfileQuery } from '../queries/profile';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { accountScreens, onboardingScreens } from './accountScreens';
import { calendarScreens } from './calendarScreens';
import { chatScreens } from './chatScreens';
import { clientScreens } from './clientScreens';
import { formScreens } from './formScreens';
import { notificationScreens } from './notificationScreens';
import { requestScreens } from './requestScreens';
import { Stack } from './routes';
import { StackContainer } from './StackContainer';
import { studioScreens } from './studioScreens';
import { TabNavigator } from './TabNavigator';

const STATE_AFTER_ONBOARDING = {
  routes: [
    { name: 'Tabs' },
    { name: 'ProfileEditor', params: { isNewArtist: true } },
  ],
};

export function SignedInNavigator() {
  const accountQuery = useAccountQuery();
  const profileQuery = useProfileQuery(accountQuery.data?.isOnboarded ?? false);
  const needsOnboarding = accountQuery.data?.isOnboarded === false;
  const [wasOnboardingShown, setWasOnboardingShown] = useState(false);
  useRevokedPasswordNotice(needsOnboarding || profileQuery.data !== undefined);

  if (needsOnboarding) {
    if (!wasOnboardingShown) {
      setWasOnboardingShown(true);
    }
    return (
      <StackContainer key="onboarding">{onboardingScreens}</StackContainer>
    );
  }
  if (!profileQuery.data) {
    const pendingQuery = accountQuery.data ? profileQuery : accountQuery;
    return (
      <StackContainer key="loading">
        <Stack.Screen name="AccountLoading">
          {() => <AccountLoadingScreen query={pendingQuery} />}
        </Stack.Screen>
      </StackContainer>
    );
  }
  return (
    <ProfileContext value={profileQuery.data}>
      <StackContainer
        initialState={wasOnboardingShown ? STATE_AFTER_ONBOARDING : undefined}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountScreens}
        {calendarScreens}
        {chatScreens}
        {clientScreens}
        {formScreens}
        {notificationScreens}
        {requestScreens}
        {studioScreens}
      </StackContainer>
    </ProfileContext>
  );
}
