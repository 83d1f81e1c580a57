import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack } from './routes';

export type AuthRoutes = { SignIn: undefined; Onboarding: undefined };

export type AccountRoutes = {
  EmailVerification: undefined;
  Settings: undefined;
};

export const signedOutScreens = (
  <Stack.Screen name="SignIn" component={SignInScreen} />
);

export const onboardingScreens = (
  <Stack.Screen name="Onboarding" component={SignInScreen} />
);

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
