import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { NotifeePushGateway } from './notifeePushGateway';

/** The shortest interval that iOS and Android allow. */
const FETCH_INTERVAL_MIN = 15;

type Gateway = Pick<NotifeePushGateway, 'handleTap' | 'runBackgroundFetch'>;

function registerTapHandlers(pushGateway: Gateway): void {
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      pushGateway.handleTap(detail.notification);
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // iOS reports the tap that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => pushGateway.handleTap(initial?.notification));
  }
}

function registerFetchHandlers(pushGateway: Gateway): void {
  const finishTask = async (taskId: string) => BackgroundFetch.finish(taskId);
  const runTask = async (taskId: string) => {
    await pushGateway.runBackgroundFetch();
    await finishTask(taskId);
  };

  // Android runs this without the screens once the app has been closed.
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // configure rejects while Background App Refresh is off on iOS. The email fallback covers that.
  Promise.allSettled([
    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MIN,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      runTask,
      finishTask,
    ),
  ]);
}

/** Must run when the bundle loads, because the system can start the app for these events alone. */
export function registerBackgroundHandlers(pushGateway: Gateway): void {
  registerTapHandlers(pushGateway);
  registerFetchHandlers(pushGateway);
}
