import type {
  SocketConnection,
  SocketConnector,
} from '../../domain/device/SocketConnector';
import type { Schema } from '../../domain/schema';
import { REQUEST_TIMEOUT_MS } from '../api/HttpTransport';
import type { TokenSession } from '../api/TokenSession';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface Options {
  serverUrl: string;
  connector: SocketConnector;
  session: Pick<TokenSession, 'getAccessToken' | 'discardAccessToken'>;
  onEvent(event: Schema<'SocketEvent'>): void;
}

/** One connection attempt. Its callbacks are ignored once it is no longer the current attempt. */
interface Attempt {
  socket?: SocketConnection;
  /** The access token, from when it is sent until the server answers. */
  unconfirmedToken?: string;
}

/** Keeps an authenticated socket to `/ws` open, reconnecting with exponential backoff. */
export class RealtimeClient {
  private attempt?: Attempt;
  /** The handshake timeout during an attempt, and the backoff between attempts. */
  private timer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;

  constructor(private readonly options: Options) {}

  /** Opens a socket at once, replacing the current one and resetting the backoff. */
  connect(): void {
    this.disconnect();
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    this.startAttempt();
  }

  disconnect(): void {
    const socket = this.attempt?.socket;
    this.attempt = undefined;
    clearTimeout(this.timer);
    socket?.close();
  }

  private startAttempt(): void {
    const attempt: Attempt = {};
    this.attempt = attempt;
    this.timer = setTimeout(
      () => this.scheduleRetry(attempt),
      REQUEST_TIMEOUT_MS,
    );
    this.options.session.getAccessToken().then(
      accessToken => this.openSocket(attempt, accessToken),
      () => this.scheduleRetry(attempt),
    );
  }

  private openSocket(attempt: Attempt, accessToken: string): void {
    if (attempt !== this.attempt) {
      return;
    }
    const { connector, serverUrl } = this.options;
    const authentication: Schema<'SocketAuthentication'> = { accessToken };
    attempt.socket = connector.openSocket(
      `${serverUrl.replace(/^http/, 'ws')}/ws`,
      {
        onOpen: () => {
          attempt.unconfirmedToken = accessToken;
          attempt.socket?.send(JSON.stringify(authentication));
        },
        onFrame: text => this.handleFrame(attempt, text),
        onClose: () => this.scheduleRetry(attempt),
      },
    );
  }

  private handleFrame(attempt: Attempt, text: string): void {
    if (attempt !== this.attempt) {
      return;
    }
    attempt.unconfirmedToken = undefined;
    clearTimeout(this.timer);
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    this.options.onEvent(JSON.parse(text));
  }

  private scheduleRetry(attempt: Attempt): void {
    if (attempt !== this.attempt) {
      return;
    }
    // The server refuses a token by closing the socket before its first frame.
    if (attempt.unconfirmedToken) {
      this.options.session.discardAccessToken(attempt.unconfirmedToken);
    }
    this.disconnect();
    this.timer = setTimeout(() => this.startAttempt(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
