import type { ApiClient } from '../src/data/api/ApiClient';
import { PushInstallation } from '../src/data/api/PushInstallation';
import type {
  LocalReminder,
  PushGateway,
  PushPermission,
  TappedNotification,
} from '../src/domain/device/PushGateway';
import type { Schema } from '../src/domain/schema';
import { removePushBanner, showPushBanner } from './pushBanner';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface Options {
  hasBanners: boolean;
  isPermissionDenied: boolean;
}

/** Claims notifications from the real server and, if `hasBanners`, shows them above the preview. */
export class FakePushGateway implements PushGateway {
  private readonly installation: PushInstallation;
  private tapListener?: (notification: TappedNotification) => void;
  private reminderTimers: number[] = [];

  constructor(
    api: ApiClient,
    private readonly options: Options,
  ) {
    this.installation = new PushInstallation(api);
  }

  async getPermission(): Promise<PushPermission> {
    return this.options.isPermissionDenied ? 'denied' : 'granted';
  }

  requestPermission(): Promise<PushPermission> {
    return this.getPermission();
  }

  registerToken(): Promise<void> {
    return this.installation.registerToken();
  }

  async unregisterToken(): Promise<void> {
    removePushBanner();
    await this.scheduleReminders([]);
    await this.installation.removeToken();
  }

  async receiveNotifications(): Promise<void> {
    for (const notification of await this.installation.claimNotifications()) {
      this.displayNotification(notification);
    }
  }

  async scheduleReminders(reminders: LocalReminder[]): Promise<void> {
    this.reminderTimers.forEach(timer => window.clearTimeout(timer));
    this.reminderTimers = reminders.flatMap(reminder => {
      const delayMs = Date.parse(reminder.dueAt) - Date.now();
      return delayMs > MAX_TIMER_DELAY_MS
        ? []
        : window.setTimeout(() => this.displayNotification(reminder), delayMs);
    });
  }

  subscribeToTaps(listener: (notification: TappedNotification) => void) {
    this.tapListener = listener;
    return () => {
      this.tapListener = undefined;
    };
  }

  /** A browser grants no background time. */
  subscribeToBackgroundFetch() {
    return () => {};
  }

  private displayNotification(
    notification: Schema<'Notification'> | LocalReminder,
  ): void {
    if (this.options.hasBanners) {
      showPushBanner(notification, () => this.tapListener?.(notification));
    }
  }
}
