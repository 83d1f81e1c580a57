import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Schema } from '../../domain/schema';
import { ApiError, ConnectionError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Sends requests, and turns each failure into an `ApiError` or a `ConnectionError`. */
export class HttpTransport {
  onReachabilityChange?: (isReachable: boolean) => void;

  private readonly http: AxiosInstance;

  /** `serverUrl` is the origin of the server, without a trailing slash. */
  constructor(readonly serverUrl: string) {
    this.http = axios.create({
      baseURL: `${serverUrl}/api/v1`,
      timeout: REQUEST_TIMEOUT_MS,
      paramsSerializer: { indexes: null },
    });
  }

  async sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      const response = await this.http.request<Result>(config);
      this.onReachabilityChange?.(true);
      return response.data;
    } catch (error) {
      if (!axios.isAxiosError<Schema<'Problem'> | undefined>(error)) {
        throw error;
      }
      const problem = error.response?.data;
      this.onReachabilityChange?.(Boolean(problem?.code));
      throw problem?.code ? new ApiError(problem) : new ConnectionError();
    }
  }

  /** Asks whether the server is ready, and reports the answer to `onReachabilityChange`. */
  async probeServer(): Promise<void> {
    await Promise.allSettled([
      this.sendRequest({ baseURL: this.serverUrl, url: '/readyz' }),
    ]);
  }
}
