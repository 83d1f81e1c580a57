import type { TokenStorage } from '../../domain/device/TokenStorage';
import type { Schema } from '../../domain/schema';
import { hasErrorCode } from './ApiError';
import type { HttpTransport } from './HttpTransport';

export class SignedOutError extends Error {
  constructor() {
    super('No refresh token is stored');
  }
}

/** Holds the access token in memory and the refresh token in `TokenStorage`. */
export class TokenSession {
  /** Called when the server refuses the refresh token. */
  onExpired?: () => void;
  /** Increases whenever the tokens are removed. */
  generation = 0;

  private accessToken: string | null = null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly transport: HttpTransport,
    private readonly tokenStorage: TokenStorage,
  ) {}

  async hasRefreshToken(): Promise<boolean> {
    return (await this.tokenStorage.loadToken()) !== null;
  }

  async saveTokens(tokens: Schema<'TokenPair'>): Promise<void> {
    await this.tokenStorage.saveToken(tokens.refreshToken);
    this.accessToken = tokens.accessToken;
  }

  /** Removes the tokens from the device. Their revocation is attempted, but not awaited. */
  async revokeTokens(): Promise<void> {
    const refreshToken = await this.tokenStorage.loadToken();
    await this.removeTokens();
    if (refreshToken) {
      Promise.allSettled([
        this.transport.sendRequest({
          method: 'post',
          url: '/auth/sign-out',
          data: { refreshToken },
        }),
      ]);
    }
  }

  /** Returns the access token. Callers that find none share one refresh. */
  async getAccessToken(): Promise<string> {
    if (this.accessToken) {
      return this.accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Makes the next `getAccessToken` refresh, unless `refusedToken` was already replaced. */
  discardAccessToken(refusedToken: string): void {
    if (this.accessToken === refusedToken) {
      this.accessToken = null;
    }
  }

  private async refreshTokens(): Promise<string> {
    const refreshToken = await this.tokenStorage.loadToken();
    if (!refreshToken) {
      throw new SignedOutError();
    }
    const [result] = await Promise.allSettled([
      this.transport.sendRequest<Schema<'TokenPair'>>({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken },
      }),
    ]);

    // An answer that arrives after a sign-out must neither restore that session nor end the next.
    if ((await this.tokenStorage.loadToken()) !== refreshToken) {
      throw new SignedOutError();
    }
    if (result.status === 'rejected') {
      if (hasErrorCode(result.reason, 'unauthenticated')) {
        await this.removeTokens();
        this.onExpired?.();
      }
      throw result.reason;
    }
    await this.saveTokens(result.value);
    return result.value.accessToken;
  }

  private async removeTokens(): Promise<void> {
    this.generation += 1;
    this.accessToken = null;
    await this.tokenStorage.removeToken();
  }
}
