import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type {
  Method,
  OperationResult,
  PathFor,
} from '../src/data/api/operationTypes';
import type { Schema } from '../src/domain/schema';

export interface RecordedCall {
  path: Record<string, string>;
  query: URLSearchParams;
  body: unknown;
  authorization?: string;
}

/** A stub returns this to answer with problem details. */
export class Refusal {
  constructor(
    readonly problem: Pick<
      Schema<'Problem'>,
      'status' | 'code' | 'detail' | 'errors'
    >,
  ) {}
}

type Reply<Result> =
  | Result
  | Refusal
  | ((call: RecordedCall) => Result | Refusal | Promise<Result | Refusal>);

interface Route {
  pattern: RegExp;
  reply: unknown;
  calls: RecordedCall[];
}

/** A loopback HTTP server that answers each operation with what a test stubbed for it. */
export class StubServer {
  url = '';
  /** While true, every connection is dropped without an answer. */
  isDown = false;

  private readonly routes = new Map<string, Route>();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const address = this.httpServer.address();
    this.url = `http://127.0.0.1:${typeof address === 'object' ? address?.port : ''}`;
  }

  stop(): void {
    this.httpServer.close();
    this.httpServer.closeAllConnections();
  }

  stub<M extends Method, P extends PathFor<M>>(
    method: M,
    path: P,
    reply: Reply<OperationResult<M, P>>,
  ): void {
    this.routes.set(`${method} ${path}`, {
      pattern: new RegExp(
        `^${method} /api/v1${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`,
        'i',
      ),
      reply,
      calls: this.listCalls(method, path),
    });
  }

  listCalls<M extends Method>(method: M, path: PathFor<M>): RecordedCall[] {
    return [...(this.routes.get(`${method} ${path}`)?.calls ?? [])];
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    if (this.isDown) {
      response.destroy();
      return;
    }
    const result =
      request.url === '/readyz' ? {} : await this.resolveReply(request);
    response.writeHead(
      result instanceof Refusal ? result.problem.status : 200,
      { 'Content-Type': 'application/json' },
    );
    response.end(
      JSON.stringify(result instanceof Refusal ? result.problem : result),
    );
  }

  private async resolveReply(request: IncomingMessage): Promise<unknown> {
    const url = new URL(request.url ?? '', this.url);
    const target = `${request.method} ${url.pathname}`;
    const route = [...this.routes.values()].find(({ pattern }) =>
      pattern.test(target),
    );
    if (!route) {
      return new Refusal({
        status: 501,
        code: 'not_stubbed',
        detail: `No stub for ${target}`,
      });
    }
    const bodyText = await readText(request);
    const call: RecordedCall = {
      path: { ...route.pattern.exec(target)?.groups },
      query: url.searchParams,
      body:
        request.headers['content-type'] === 'application/json'
          ? JSON.parse(bodyText)
          : undefined,
      authorization: request.headers.authorization,
    };
    route.calls.push(call);
    return typeof route.reply === 'function' ? route.reply(call) : route.reply;
  }
}
