import { Stack } from './routes';

export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens = <Stack.Group>{null}</Stack.Group>;
