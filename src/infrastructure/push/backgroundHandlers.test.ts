import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundHandlers } from './backgroundHandlers';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const notifeeMock = jest.mocked(notifee);
const fetchMock = jest.mocked(BackgroundFetch);
const gateway = { handleTap: jest.fn(), runBackgroundFetch: jest.fn() };
const notification = { id: 'notification-1' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('fetches and then finishes the task', async () => {
  registerBackgroundHandlers(gateway);

  await fetchMock.configure.mock.lastCall?.[1]('task-1');

  expect(gateway.runBackgroundFetch).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it.each([
  { timeout: false, expectedFetchCount: 1 },
  { timeout: true, expectedFetchCount: 0 },
])(
  'finishes a headless task with timeout $timeout',
  async ({ timeout, expectedFetchCount }) => {
    registerBackgroundHandlers(gateway);

    await fetchMock.registerHeadlessTask.mock.lastCall?.[0]({
      taskId: 'task-1',
      timeout,
    });

    expect(gateway.runBackgroundFetch).toHaveBeenCalledTimes(
      expectedFetchCount,
    );
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);

it.each(['onBackgroundEvent', 'onForegroundEvent'] as const)(
  'reports only presses from %s',
  subscription => {
    registerBackgroundHandlers(gateway);
    const emitEvent = notifeeMock[subscription].mock.lastCall?.[0];

    emitEvent?.({ type: EventType.DISMISSED, detail: { notification } });
    emitEvent?.({ type: EventType.PRESS, detail: { notification } });

    expect(gateway.handleTap.mock.calls).toEqual([[notification]]);
  },
);

it('reports the tap that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const initial = Promise.resolve({
    notification,
    pressAction: { id: 'default' },
  });
  notifeeMock.getInitialNotification.mockReturnValueOnce(initial);

  registerBackgroundHandlers(gateway);
  await initial;

  expect(gateway.handleTap).toHaveBeenCalledWith(notification);
});
