import type { TokenStorage } from '../../src/domain/device/TokenStorage';

export class FakeTokenStorage implements TokenStorage {
  constructor(public refreshToken: string | null) {}

  async loadToken() {
    return this.refreshToken;
  }

  async saveToken(refreshToken: string) {
    this.refreshToken = refreshToken;
  }

  async removeToken() {
    this.refreshToken = null;
  }
}
