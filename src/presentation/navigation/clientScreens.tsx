import type { ImportDraft } from '../../domain/ImportDraft';
import type { Schema } from '../../domain/schema';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientEditorScreen } from '../screens/clients/ClientEditorScreen';
import { ClientNotesScreen } from '../screens/clients/ClientNotesScreen';
import { NewClientScreen } from '../screens/clients/NewClientScreen';
import { DepositsScreen } from '../screens/deposits/DepositsScreen';
import { PaymentSettingsScreen } from '../screens/deposits/PaymentSettingsScreen';
import { PricingScreen } from '../screens/deposits/PricingScreen';
import { RecordPaymentScreen } from '../screens/deposits/RecordPaymentScreen';
import { ImportCallingCodeScreen } from '../screens/imports/ImportCallingCodeScreen';
import { ImportDateOrderScreen } from '../screens/imports/ImportDateOrderScreen';
import { ImportMappingScreen } from '../screens/imports/ImportMappingScreen';
import { ImportPreviewScreen } from '../screens/imports/ImportPreviewScreen';
import { ImportResultScreen } from '../screens/imports/ImportResultScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { Stack } from './routes';

export type ClientRoutes = {
  ClientDetail: { clientId: string };
  /** Edits the name and contact details. */
  ClientEditor: { clientId: string };
  ClientNotes: { clientId: string };
  NewClient: undefined;
  Deposits: undefined;
  PaymentSettings: undefined;
  Pricing: { requestId: string };
  /** `kind` is the initial selection. */
  RecordPayment: { requestId: string; kind: Schema<'PaymentKind'> };
  Import: undefined;
  ImportCallingCode: { draft: ImportDraft; cell: string };
  ImportDateOrder: { draft: ImportDraft; cell: string };
  ImportMapping: { file: Schema<'ImportFile'>; fileName: string };
  ImportPreview: { draft: ImportDraft; report: Schema<'ImportReport'> };
  ImportResult: { report: Schema<'ImportReport'> };
};

export const clientScreens = (
  <Stack.Group>
    <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
    <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
    <Stack.Screen name="ClientNotes" component={ClientNotesScreen} />
    <Stack.Screen name="NewClient" component={NewClientScreen} />
    <Stack.Screen name="Deposits" component={DepositsScreen} />
    <Stack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
    <Stack.Screen name="Pricing" component={PricingScreen} />
    <Stack.Screen name="RecordPayment" component={RecordPaymentScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen
      name="ImportCallingCode"
      component={ImportCallingCodeScreen}
    />
    <Stack.Screen name="ImportDateOrder" component={ImportDateOrderScreen} />
    <Stack.Screen name="ImportMapping" component={ImportMappingScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <Stack.Screen name="ImportResult" component={ImportResultScreen} />
  </Stack.Group>
);
