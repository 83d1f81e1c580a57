import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { buildNotification } from '../../../test/factories/chat';
import { FakeTokenStorage } from '../../../test/fakes/FakeTokenStorage';
import { StubServer } from '../../../test/StubServer';
import { createBackend } from '../../data/api/Backend';
import type { LocalReminder } from '../../domain/device/PushGateway';
import type { Schema } from '../../domain/schema';
import {
  createPushGateway,
  type NotifeePushGateway,
} from './notifeePushGateway';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const CLAIMS_PATH = '/push-installations/{token}/claims';
const notifeeMock = jest.mocked(notifee);

let server: StubServer;
let gateway: NotifeePushGateway;

async function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = await notifee.getNotificationSettings();
  notifeeMock.getNotificationSettings.mockResolvedValue({
    ...settings,
    authorizationStatus,
  });
}

async function receiveNotifications(items: Schema<'Notification'>[]) {
  server.stub('post', CLAIMS_PATH, { items });
  await gateway.receiveNotifications();
  return notifeeMock.displayNotification.mock.calls.flat();
}

function buildReminder(
  id: string,
  dueAt = '2027-06-07T07:00:00Z',
): LocalReminder {
  return { id, requestId: 'request-1', title: 'Maya', body: 'Tattoo', dueAt };
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  await AsyncStorage.clear();
  await setAuthorization(AuthorizationStatus.AUTHORIZED);

  server = new StubServer();
  await server.start();
  server.stub('put', '/push-installations/{token}', undefined);
  const { api, session } = createBackend(
    server.url,
    new FakeTokenStorage(null),
  );
  await session.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });
  gateway = createPushGateway(api);
  await gateway.registerToken();
});

afterEach(() => server.stop());

it('registers the same token at each launch', async () => {
  await gateway.registerToken();

  const [first, second] = server.listCalls(
    'put',
    '/push-installations/{token}',
  );
  expect(first?.path.token).toHaveLength(36);
  expect(second?.path).toEqual(first?.path);
});

it('displays claimed notifications oldest first, with the app icon', async () => {
  const actual = await receiveNotifications([
    buildNotification({ id: 'newer' }),
    buildNotification({ id: 'older' }),
  ]);

  expect(actual).toMatchObject([
    { id: 'older', android: { smallIcon: 'ic_notification' } },
    { id: 'newer', title: 'New request from Maya Okafor' },
  ]);
});

it.each([
  ['android', '&lt;b>Ink &amp; Iron'],
  ['ios', '<b>Ink & Iron'],
] as const)(
  'keeps the text of a client literal on %s',
  async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    const actual = await receiveNotifications([
      buildNotification({ body: '<b>Ink & Iron' }),
    ]);

    expect(actual).toMatchObject([{ body: expected }]);
  },
);

it('claims nothing without permission', async () => {
  await setAuthorization(AuthorizationStatus.DENIED);

  await receiveNotifications([buildNotification()]);

  expect(server.listCalls('post', CLAIMS_PATH)).toEqual([]);
});

it('removes and stops notifications after unregistering', async () => {
  await gateway.unregisterToken();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(await receiveNotifications([buildNotification()])).toEqual([]);
});

it('reads DENIED on Android as undetermined until the first request', async () => {
  await setAuthorization(AuthorizationStatus.DENIED);

  expect(await gateway.getPermission()).toBe('undetermined');
  expect(await gateway.requestPermission()).toBe('denied');
});

it('holds a tap for the first subscriber only', async () => {
  const [displayed] = await receiveNotifications([buildNotification()]);
  const listener = jest.fn();
  gateway.handleTap(displayed);

  gateway.subscribeToTaps(listener)();
  gateway.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([
    [{ id: 'notification-1', kind: 'newRequest', requestId: 'request-1' }],
  ]);
});

it('schedules only the reminders that are still ahead', async () => {
  await gateway.scheduleReminders([
    buildReminder('past', '2027-05-31T07:00:00Z'),
    buildReminder('future'),
  ]);

  expect(notifeeMock.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'future' }, { timestamp: Date.parse('2027-06-07T07:00:00Z') }],
  ]);
});

it('schedules at most 50 reminders', async () => {
  await gateway.scheduleReminders(
    Array.from({ length: 80 }, (_, index) => buildReminder(String(index))),
  );

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(50);
});

it('lets the later of two concurrent replacements cancel the earlier', async () => {
  await Promise.all([
    gateway.scheduleReminders([buildReminder('cancelled')]),
    gateway.scheduleReminders([]),
  ]);

  const { cancelTriggerNotifications, createTriggerNotification } = notifeeMock;
  expect(
    Math.max(...cancelTriggerNotifications.mock.invocationCallOrder),
  ).toBeGreaterThan(
    Math.min(...createTriggerNotification.mock.invocationCallOrder),
  );
});

it('runs the background fetch listener even when the claim fails', async () => {
  const listener = jest.fn().mockResolvedValue(undefined);
  gateway.subscribeToBackgroundFetch(listener);
  server.isDown = true;

  await gateway.runBackgroundFetch();

  expect(listener).toHaveBeenCalledTimes(1);
});
