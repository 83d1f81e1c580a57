/** Keeps the refresh token across launches. */
export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(refreshToken: string): Promise<void>;
  removeToken(): Promise<void>;
}
