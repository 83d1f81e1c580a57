import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { ApiClient } from '../../data/api/ApiClient';
import { PushInstallation } from '../../data/api/PushInstallation';
import type {
  LocalReminder,
  PushGateway,
  PushPermission,
  TappedNotification,
} from '../../domain/device/PushGateway';
import {
  FEED_CHANNEL,
  REMINDER_CHANNEL,
  toNotifeeNotification,
  toTappedNotification,
} from './notifeeNotification';

const PERMISSION_REQUESTED_KEY = 'isPushPermissionRequested';

/** notifee schedules at most 50 notifications on Android, and iOS keeps 64. */
const MAX_REMINDER_COUNT = 50;

async function replaceReminders(reminders: LocalReminder[]): Promise<void> {
  await notifee.createChannel(REMINDER_CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders.slice(0, MAX_REMINDER_COUNT)) {
    const timestamp = Date.parse(reminder.dueAt);
    // notifee throws on a timestamp that has passed.
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(
        toNotifeeNotification(reminder, REMINDER_CHANNEL.id),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // This alarm type fires in Doze mode and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  }
}

/** Claims notifications from the server and displays them locally, without a push vendor. */
export class NotifeePushGateway implements PushGateway {
  private tapListener?: (notification: TappedNotification) => void;
  /** A tap that arrived before the screens were mounted. */
  private pendingTap?: TappedNotification;
  private backgroundFetchListener?: () => Promise<void>;
  private reminderQueue: Promise<unknown> = Promise.resolve();

  constructor(private readonly installation: PushInstallation) {}

  async getPermission(): Promise<PushPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request as well.
    const isUndetermined =
      Platform.OS === 'android'
        ? (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isUndetermined ? 'undetermined' : 'denied';
  }

  async requestPermission(): Promise<PushPermission> {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return this.getPermission();
  }

  registerToken(): Promise<void> {
    return this.installation.registerToken();
  }

  async unregisterToken(): Promise<void> {
    this.pendingTap = undefined;
    await this.installation.removeToken();
    await this.reminderQueue;
    await notifee.cancelAllNotifications();
  }

  async receiveNotifications(): Promise<void> {
    // A claim is final, so nothing is claimed that could not be displayed.
    if ((await this.getPermission()) !== 'granted') {
      return;
    }
    await notifee.createChannel(FEED_CHANNEL);
    for (const notification of await this.installation.claimNotifications()) {
      await notifee.displayNotification(
        toNotifeeNotification(notification, FEED_CHANNEL.id),
      );
    }
  }

  /** Replacements run one at a time: interleaved, an older one would restore a removed reminder. */
  scheduleReminders(reminders: LocalReminder[]): Promise<void> {
    const replacement = this.reminderQueue.then(() =>
      replaceReminders(reminders),
    );
    this.reminderQueue = Promise.allSettled([replacement]);
    return replacement;
  }

  subscribeToTaps(listener: (notification: TappedNotification) => void) {
    this.tapListener = listener;
    this.deliverPendingTap();
    return () => {
      this.tapListener = undefined;
    };
  }

  subscribeToBackgroundFetch(listener: () => Promise<void>) {
    this.backgroundFetchListener = listener;
    return () => {
      this.backgroundFetchListener = undefined;
    };
  }

  handleTap(notification: Notification | undefined): void {
    this.pendingTap = toTappedNotification(notification) ?? this.pendingTap;
    this.deliverPendingTap();
  }

  /** Never rejects: whatever fails is tried again by the next fetch. */
  async runBackgroundFetch(): Promise<void> {
    await Promise.allSettled([
      this.receiveNotifications(),
      this.backgroundFetchListener?.(),
    ]);
  }

  private deliverPendingTap(): void {
    if (this.tapListener && this.pendingTap) {
      this.tapListener(this.pendingTap);
      this.pendingTap = undefined;
    }
  }
}

export function createPushGateway(api: ApiClient): NotifeePushGateway {
  return new NotifeePushGateway(new PushInstallation(api));
}
