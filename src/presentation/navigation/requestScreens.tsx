import { PhotoViewerScreen } from '../screens/requests/PhotoViewerScreen';
import { Stack } from './routes';

export type RequestRoutes = {
  RequestDetail: { requestId: string };
  /** With `appointmentId`, the pick moves that appointment. */
  OfferSlot: { requestId: string; appointmentId?: string };
  PhotoViewer: { urls: string[]; initialIndex: number };
};

export const requestScreens = (
  <Stack.Group>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
