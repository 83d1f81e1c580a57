import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../../domain/device/TokenStorage';

const service = 'app.needlebook.refreshToken';

/** iOS keeps the keychain after an uninstall. It erases this AsyncStorage key. */
const INSTALLATION_MARKER_KEY = 'hasSavedRefreshToken';

export const keychainTokenStorage: TokenStorage = {
  async loadToken() {
    if (!(await AsyncStorage.getItem(INSTALLATION_MARKER_KEY))) {
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async saveToken(refreshToken) {
    await setGenericPassword('artist', refreshToken, {
      service,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  async removeToken() {
    await resetGenericPassword({ service });
  },
};
