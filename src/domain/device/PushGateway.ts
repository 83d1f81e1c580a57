export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalReminder {
  id: string;
  requestId: string;
  title: string;
  body: string;
  dueAt: string;
}

export interface TappedNotification {
  id: string;
  /** The `NotificationKind` of a feed entry. A reminder has none. */
  kind?: string;
  requestId?: string;
}

/** Shows the notifications of the signed-in artist on this device. */
export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Registers the token of this installation and starts receiving in the background. */
  registerToken(): Promise<void>;
  /** Stops receiving, and removes every displayed and scheduled notification. */
  unregisterToken(): Promise<void>;
  /** Displays, once each, the notifications that this installation has not yet shown. */
  receiveNotifications(): Promise<void>;
  /** Replaces the scheduled appointment reminders. `reminders` is sorted by `dueAt`. */
  scheduleReminders(reminders: LocalReminder[]): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(
    listener: (notification: TappedNotification) => void,
  ): () => void;
  /** Awaits `listener` whenever the system grants background time. Returns the unsubscribe function. */
  subscribeToBackgroundFetch(listener: () => Promise<void>): () => void;
}
