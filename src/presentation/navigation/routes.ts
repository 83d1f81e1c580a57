import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountRoutes, AuthRoutes } from './accountScreens';
import type { CalendarRoutes } from './calendarScreens';
import type { ChatRoutes } from './chatScreens';
import type { ClientRoutes } from './clientScreens';
import type { FormRoutes } from './formScreens';
import type { NotificationRoutes } from './notificationScreens';
import type { RequestRoutes } from './requestScreens';
import type { StudioRoutes } from './studioScreens';

export type TabRoutes = {
  Requests: undefined;
  Chats: undefined;
  Calendar: undefined;
  Clients: undefined;
  Studio: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AuthRoutes &
  CalendarRoutes &
  ChatRoutes &
  ClientRoutes &
  FormRoutes &
  NotificationRoutes &
  RequestRoutes &
  StudioRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const Stack = createNativeStackNavigator<Routes>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
