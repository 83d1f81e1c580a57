import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from '../../domain/device/FilePickers';
import { hasErrorCode } from './ApiError';
import { type HttpTransport, REQUEST_TIMEOUT_MS } from './HttpTransport';
import type {
  Method,
  OperationInput,
  OperationResult,
  PathFor,
} from './operationTypes';
import type { TokenSession } from './TokenSession';

/** The operations under this prefix take no access token. */
const PUBLIC_PATH_PREFIX = '/auth/';

/** Allows for the processing that follows the last byte of an upload. */
const UPLOAD_STALL_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;

interface RequestParts {
  path?: Record<string, string>;
  query?: object;
  body?: object;
  /** Replaces the default timeout, for an operation whose work grows with a file. */
  timeoutMs?: number;
}

interface UploadForm {
  append(name: string, part: PickedFile['formPart']): void;
}

/** Calls the operations of the contract, with their generated types. */
export class ApiClient {
  constructor(
    private readonly transport: HttpTransport,
    private readonly session: TokenSession,
  ) {}

  request<M extends Method, P extends PathFor<M>>(
    method: M,
    pathTemplate: P,
    input: OperationInput<M, P> & RequestParts,
  ): Promise<OperationResult<M, P>> {
    const url = pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
      encodeURIComponent(input.path?.[name] ?? ''),
    );
    const config = {
      method,
      url,
      params: input.query,
      data: input.body,
      timeout: input.timeoutMs,
    };
    return url.startsWith(PUBLIC_PATH_PREFIX)
      ? this.transport.sendRequest(config)
      : this.sendAuthenticated(config);
  }

  /** Uploads `file`, which may take any time as long as it progresses. */
  async uploadFile<P extends '/images' | '/imports'>(
    url: P,
    file: PickedFile,
    onProgress?: (fraction: number) => void,
  ): Promise<OperationResult<'post', P>> {
    const data: UploadForm = new FormData();
    data.append('file', file.formPart);

    const controller = new AbortController();
    const startStallTimer = () =>
      setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    try {
      return await this.sendAuthenticated({
        method: 'post',
        url,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: event => {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          onProgress?.(event.progress ?? 0);
        },
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  private async sendAuthenticated<Result>(
    config: AxiosRequestConfig,
  ): Promise<Result> {
    const sendWithToken = (token: string) =>
      this.transport.sendRequest<Result>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${token}` },
      });

    const { generation } = this.session;
    const accessToken = await this.session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      // A request of an ended session must not be repeated with the token of the next.
      if (
        !hasErrorCode(error, 'unauthenticated') ||
        this.session.generation !== generation
      ) {
        throw error;
      }
      this.session.discardAccessToken(accessToken);
      return sendWithToken(await this.session.getAccessToken());
    }
  }
}
