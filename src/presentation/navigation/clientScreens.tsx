import type { Schema } from '../../domain/schema';
import { PaymentSettingsScreen } from '../screens/deposits/PaymentSettingsScreen';
import { PricingScreen } from '../screens/deposits/PricingScreen';
import { RecordPaymentScreen } from '../screens/deposits/RecordPaymentScreen';
import { Stack } from './routes';

export type ClientRoutes = {
  ClientDetail: { clientId: string };
  ClientEditor: { clientId: string };
  Deposits: undefined;
  Import: undefined;
  PaymentSettings: undefined;
  Pricing: { requestId: string };
  RecordPayment: { requestId: string; kind: Schema<'PaymentKind'> };
};

export const clientScreens = (
  <Stack.Group>
    <Stack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
    <Stack.Screen name="Pricing" component={PricingScreen} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
  </Stack.Group>
);
