import { Stack } from './routes';

export type ClientRoutes = {
  ClientDetail: { clientId: string };
  Deposits: undefined;
  Import: undefined;
};

export const clientScreens = <Stack.Group>{null}</Stack.Group>;
