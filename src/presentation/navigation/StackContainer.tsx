import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { colors } from '../theme';
import { navigationRef } from './navigationRef';
import { Stack } from './routes';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    primary: colors.gold,
  },
};
const screenOptions = { headerShown: false };

/** A stack of the screens in `children`, whose history ends when it unmounts. */
export function StackContainer({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>) {
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
