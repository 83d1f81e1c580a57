import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';
import { buildRequestSummary } from '../../../test/factories/booking';
import { setUpTestApp } from '../../../test/TestApp';
import type { Schema } from '../../domain/schema';
import { flattenPages } from '../queries/pagination';
import { useRequestListQuery } from '../queries/requestList';
import { useConnectivityStore } from '../store/connectivityStore';
import { useRealtimeSync } from './useRealtimeSync';

const app = setUpTestApp();
let requests: Schema<'RequestSummary'>[];

function RowCount({ status }: { status: Schema<'RequestStatus'> }) {
  const { data } = useRequestListQuery({ status: [status] });
  return data && <Text>{`${status}: ${flattenPages(data).length}`}</Text>;
}

function RowCountScreen() {
  useRealtimeSync();
  return (
    <>
      <RowCount status="new" />
      <RowCount status="confirmed" />
    </>
  );
}

function emitRequestUpdates(): void {
  requests.forEach(request =>
    app.services.socketConnector.emitEvent({
      type: 'request.updated',
      requestId: request.id,
      request,
    }),
  );
}

function emitAppState(state: AppStateStatus): void {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  requests = [buildRequestSummary()];
  app.server.stub('get', '/requests', ({ query }) => ({
    items: requests.filter(({ status }) => status === query.get('status')),
    nextCursor: null,
  }));
  app.renderScreen('Tabs', RowCountScreen);
  await screen.findByText('new: 1');
  await screen.findByText('confirmed: 0');
});

it('moves a request to the tab of its new status', async () => {
  requests = [buildRequestSummary({ status: 'confirmed' })];

  emitRequestUpdates();

  expect(await screen.findByText('new: 0')).toBeOnTheScreen();
  expect(await screen.findByText('confirmed: 1')).toBeOnTheScreen();
});

it('refetches each list once for a burst of 200 events', async () => {
  const initialFetchCount = app.server.listCalls('get', '/requests').length;
  requests = Array.from({ length: 200 }, (_, index) =>
    buildRequestSummary({
      id: `request-${index}`,
      status: index < 150 ? 'new' : 'confirmed',
    }),
  );

  emitRequestUpdates();

  await screen.findByText('new: 150');
  await screen.findByText('confirmed: 50');
  expect(app.server.listCalls('get', '/requests')).toHaveLength(
    initialFetchCount + 2,
  );
});

it('refetches what changed while the socket was down', async () => {
  const { socketConnector } = app.services;
  socketConnector.dropConnection();
  requests = [];
  await waitFor(() => expect(socketConnector.openCount).toBe(2));

  socketConnector.emitEvent({ type: 'ready' });

  expect(await screen.findByText('new: 0')).toBeOnTheScreen();
});

it.each([
  ['background', 2],
  ['inactive', 1],
] as const)(
  'on return from %s has opened %i sockets',
  async (state, expected) => {
    emitAppState(state);

    await act(async () => emitAppState('active'));

    expect(app.services.socketConnector.openCount).toBe(expected);
  },
);

it('reconnects at once on return from offline', async () => {
  act(() => useConnectivityStore.setState({ hasNetwork: false }));

  await act(async () => useConnectivityStore.setState({ hasNetwork: true }));

  expect(app.services.socketConnector.openCount).toBe(2);
});

it('claims once for several notifications', async () => {
  ['first', 'second'].forEach(notificationId =>
    app.services.socketConnector.emitEvent({
      type: 'notification.new',
      notificationId,
    }),
  );

  await waitFor(() =>
    expect(app.services.pushGateway.receiveNotifications).toHaveBeenCalledTimes(
      1,
    ),
  );
});
