import type { TokenStorage } from '../../domain/device/TokenStorage';
import { ApiClient } from './ApiClient';
import { HttpTransport } from './HttpTransport';
import { TokenSession } from './TokenSession';

/** The connection to the server. Screens and background work share one, and so one token refresh. */
export interface Backend {
  api: ApiClient;
  session: TokenSession;
  transport: HttpTransport;
}

export function createBackend(
  serverUrl: string,
  tokenStorage: TokenStorage,
): Backend {
  const transport = new HttpTransport(serverUrl);
  const session = new TokenSession(transport, tokenStorage);
  return { api: new ApiClient(transport, session), session, transport };
}
