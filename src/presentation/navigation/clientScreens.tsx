import { PaymentSettingsScreen } from '../screens/deposits/PaymentSettingsScreen';
import { Stack } from './routes';

export type ClientRoutes = {
  ClientDetail: { clientId: string };
  Deposits: undefined;
  Import: undefined;
  PaymentSettings: undefined;
};

export const clientScreens = (
  <Stack.Group>
    <Stack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
  </Stack.Group>
);
