import type {
  PushGateway,
  PushPermission,
} from '../src/domain/device/PushGateway';

export class FakePushGateway implements PushGateway {
  async getPermission(): Promise<PushPermission> {
    return 'granted';
  }
  async requestPermission(): Promise<PushPermission> {
    return 'granted';
  }
  async registerToken() {}
  async unregisterToken() {}
  async receiveNotifications() {}
  async scheduleReminders() {}
  subscribeToTaps() {
    return () => {};
  }
}
