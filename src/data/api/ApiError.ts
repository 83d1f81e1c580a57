import type { Schema } from '../../domain/schema';

/** The server answered with a refusal. `problem.detail` is text for the artist. */
export class ApiError extends Error {
  constructor(readonly problem: Schema<'Problem'>) {
    super(
      `Request refused with status ${problem.status} and code ${problem.code}`,
    );
  }
}

/** The server gave no answer: no network, a timeout, or an error page from a proxy. */
export class ConnectionError extends Error {
  constructor() {
    super('Server is unreachable');
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}
