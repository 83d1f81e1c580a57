import AsyncStorage from '@react-native-async-storage/async-storage';
import { generateId } from '../../domain/id';
import type { Schema } from '../../domain/schema';
import type { ApiClient } from './ApiClient';

const TOKEN_KEY = 'pushInstallationToken';

/** The token by which the server tracks which notifications this installation has displayed. */
export class PushInstallation {
  constructor(private readonly api: ApiClient) {}

  async registerToken(): Promise<void> {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? generateId();
    await this.api.request('put', '/push-installations/{token}', {
      path: { token },
    });
    await AsyncStorage.setItem(TOKEN_KEY, token);
  }

  removeToken(): Promise<void> {
    return AsyncStorage.removeItem(TOKEN_KEY);
  }

  /** Takes the notifications that were not claimed before, oldest first. Without a token there are none. */
  async claimNotifications(): Promise<Schema<'Notification'>[]> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (!token) {
      return [];
    }
    const { items } = await this.api.request(
      'post',
      '/push-installations/{token}/claims',
      { path: { token } },
    );
    const hasSignedOut = (await AsyncStorage.getItem(TOKEN_KEY)) !== token;
    return hasSignedOut ? [] : items.reverse();
  }
}
