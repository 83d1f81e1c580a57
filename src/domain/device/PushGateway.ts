export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalReminder {
  id: string;
  requestId: string;
  title: string;
  body: string;
  dueAt: string;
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
  /** Replaces the scheduled appointment reminders. */
  scheduleReminders(reminders: LocalReminder[]): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(
    listener: (requestId: string | undefined) => void,
  ): () => void;
}
