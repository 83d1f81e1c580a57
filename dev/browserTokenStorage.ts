import type { TokenStorage } from '../src/domain/device/TokenStorage';

export const REFRESH_TOKEN_KEY = 'refreshToken';

export const browserTokenStorage: TokenStorage = {
  loadToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
  saveToken: async refreshToken =>
    localStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  removeToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
};
