import { EmailCorrectionScreen } from '../screens/auth/EmailCorrectionScreen';
import { EmailVerificationScreen } from '../screens/auth/EmailVerificationScreen';
import { MagicLinkCodeScreen } from '../screens/auth/MagicLinkCodeScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { PasswordScreen } from '../screens/auth/PasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimezoneScreen } from '../screens/settings/TimezoneScreen';
import { Stack } from './routes';

export type AuthRoutes = {
  AccountLoading: undefined;
  MagicLinkCode: { email: string };
  Onboarding: undefined;
  SignIn: undefined;
  SignUp: { email: string };
};

export type AccountRoutes = {
  AccountDeletion: undefined;
  Currency: undefined;
  EmailCorrection: { email: string };
  EmailVerification: undefined;
  Password: undefined;
  Settings: undefined;
  Timezone: undefined;
};

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen
      name="SignUp"
      component={SignUpScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="MagicLinkCode" component={MagicLinkCodeScreen} />
  </Stack.Group>
);

/** The screens of a signed-in artist that work without a profile. */
const profileIndependentScreens = (
  <Stack.Group>
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    <Stack.Screen name="MagicLinkCode" component={MagicLinkCodeScreen} />
    <Stack.Screen name="Password" component={PasswordScreen} />
  </Stack.Group>
);

export const onboardingScreens = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    {profileIndependentScreens}
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Currency" component={CurrencyScreen} />
    <Stack.Screen name="EmailCorrection" component={EmailCorrectionScreen} />
    <Stack.Screen
      name="EmailVerification"
      component={EmailVerificationScreen}
    />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Timezone" component={TimezoneScreen} />
    {profileIndependentScreens}
  </Stack.Group>
);
