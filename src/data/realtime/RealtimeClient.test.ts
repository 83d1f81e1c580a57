import { FakeSocketConnector } from '../../../test/fakes/FakeSocketConnector';
import { RealtimeClient } from './RealtimeClient';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

async function connectClient() {
  const connector = new FakeSocketConnector();
  const openSocket = jest.spyOn(connector, 'openSocket');
  const session = {
    getAccessToken: jest.fn().mockResolvedValue('token-1'),
    discardAccessToken: jest.fn(),
  };
  const onEvent = jest.fn();
  const serverUrl = 'https://needlebook.example';
  const client = new RealtimeClient({ serverUrl, connector, session, onEvent });
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { client, connector, onEvent, openSocket, session };
}

async function measureReconnectDelayMs(connector: FakeSocketConnector) {
  const startTime = jest.now();
  const expectedOpenCount = connector.openCount + 1;
  connector.dropConnection();
  await jest.advanceTimersToNextTimerAsync();
  expect(connector.openCount).toBe(expectedOpenCount);
  return jest.now() - startTime;
}

it('sends the token in the first frame and not in the URL', async () => {
  const { connector, openSocket } = await connectClient();

  connector.acceptConnection();

  expect(openSocket.mock.calls[0]?.[0]).toBe('wss://needlebook.example/ws');
  expect(connector.sentFrames).toEqual(['{"accessToken":"token-1"}']);
});

it('doubles the reconnect delay from 1 s up to 30 s', async () => {
  const { connector } = await connectClient();
  const expected = [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000];

  const actual = [];
  while (actual.length < expected.length) {
    actual.push(await measureReconnectDelayMs(connector));
  }

  expect(actual).toEqual(expected);
});

it('resets the delay once the server is ready', async () => {
  const { connector } = await connectClient();
  await measureReconnectDelayMs(connector);

  connector.emitEvent({ type: 'ready' });

  expect(await measureReconnectDelayMs(connector)).toBe(1_000);
});

it('discards a token that the server refuses', async () => {
  const { connector, session } = await connectClient();
  connector.acceptConnection();

  connector.dropConnection();

  expect(session.discardAccessToken).toHaveBeenCalledWith('token-1');
});

it('keeps a token that the server had accepted', async () => {
  const { connector, session } = await connectClient();
  connector.acceptConnection();
  connector.emitEvent({ type: 'ready' });

  connector.dropConnection();

  expect(session.discardAccessToken).not.toHaveBeenCalled();
});

it('retries when the token cannot be refreshed', async () => {
  const { connector, session } = await connectClient();
  session.getAccessToken.mockRejectedValueOnce(new Error('Unreachable'));

  connector.dropConnection();
  await jest.advanceTimersByTimeAsync(3_000);

  expect(connector.openCount).toBe(2);
});

it('abandons a handshake after 15 s', async () => {
  const { connector } = await connectClient();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(connector.openCount).toBe(2);
});

it('neither reconnects nor reports events after a disconnect', async () => {
  const { client, connector, onEvent } = await connectClient();

  client.disconnect();
  connector.emitEvent({ type: 'ready' });

  expect(onEvent).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
