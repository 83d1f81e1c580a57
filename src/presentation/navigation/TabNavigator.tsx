import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useRealtimeSync } from '../hooks/useRealtimeSync';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** The tabs stay mounted for the whole session of an onboarded artist, and so does their background work. */
export function TabNavigator() {
  useRealtimeSync();
  usePushNotifications();
  useOfflinePrefetch();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Studio" component={StudioScreen} />
    </Tab.Navigator>
  );
}
