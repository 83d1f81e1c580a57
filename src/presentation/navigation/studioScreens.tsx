import { Stack } from './routes';

export type StudioRoutes = {
  ProfileEditor: undefined;
  Portfolio: undefined;
  Intake: undefined;
};

export const studioScreens = <Stack.Group>{null}</Stack.Group>;
