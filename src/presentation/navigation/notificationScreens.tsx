import { Stack } from './routes';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens = <Stack.Group>{null}</Stack.Group>;
