import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (_username: string, password: string) => {
      credentials = { password };
    },
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

beforeEach(() => keychainTokenStorage.saveToken('refresh-token'));

it('loads the saved token', async () => {
  expect(await keychainTokenStorage.loadToken()).toBe('refresh-token');
});

it('loads nothing after the token is removed', async () => {
  await keychainTokenStorage.removeToken();

  expect(await keychainTokenStorage.loadToken()).toBeNull();
});

it('ignores a token that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await keychainTokenStorage.loadToken()).toBeNull();
});
