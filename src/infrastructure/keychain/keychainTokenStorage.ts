import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../../domain/device/TokenStorage';

const service = 'app.needlebook.refreshToken';

export const keychainTokenStorage: TokenStorage = {
  async loadToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(refreshToken) {
    await setGenericPassword('artist', refreshToken, {
      service,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeToken() {
    await resetGenericPassword({ service });
  },
};
