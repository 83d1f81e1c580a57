import type { Schema } from '../../domain/schema';
import type { RequestFilter } from '../queries/requestList';
import { CloseRequestScreen } from '../screens/requests/CloseRequestScreen';
import { OfferSlotScreen } from '../screens/requests/OfferSlotScreen';
import { PhotoViewerScreen } from '../screens/requests/PhotoViewerScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { BulkDeclineScreen } from '../screens/triage/BulkDeclineScreen';
import { RequestFilterScreen } from '../screens/triage/RequestFilterScreen';
import { RequestSelectionScreen } from '../screens/triage/RequestSelectionScreen';
import { ReviewScreen } from '../screens/triage/ReviewScreen';
import { ReviewSummaryScreen } from '../screens/triage/ReviewSummaryScreen';
import { TriageResultsScreen } from '../screens/triage/TriageResultsScreen';
import { Stack } from './routes';

export type RequestRoutes = {
  /** With `appointmentId`, that appointment starts expanded. */
  RequestDetail: { requestId: string; appointmentId?: string };
  CloseRequest: { requestId: string; to: 'declined' | 'cancelled' };
  /** With `appointmentId`, the pick moves that appointment. */
  OfferSlot: { requestId: string; appointmentId?: string };
  PhotoViewer: { urls: string[]; initialIndex: number };
  RequestFilter: undefined;
  Review: { filter: RequestFilter };
  ReviewSummary: undefined;
  RequestSelection: { filter: RequestFilter };
  BulkDecline: { requestIds: string[] };
  TriageResults: { results: Schema<'TriageResult'>[] };
};

export const requestScreens = (
  <Stack.Group>
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="CloseRequest" component={CloseRequestScreen} />
    <Stack.Screen name="OfferSlot" component={OfferSlotScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="RequestFilter" component={RequestFilterScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="ReviewSummary" component={ReviewSummaryScreen} />
    <Stack.Screen name="RequestSelection" component={RequestSelectionScreen} />
    <Stack.Screen name="BulkDecline" component={BulkDeclineScreen} />
    <Stack.Screen name="TriageResults" component={TriageResultsScreen} />
  </Stack.Group>
);
