import type { paths } from './schema.gen';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the contract that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyInput<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? { body: Body }
  : { body?: never };

/** The `path` parameters, `query` parameters and `body` of an operation. */
export type OperationInput<
  M extends Method,
  P extends keyof paths,
> = paths[P][M] extends {
  parameters: infer Parameters;
}
  ? Parameters & BodyInput<paths[P][M]>
  : never;

export type OperationResult<
  M extends Method,
  P extends keyof paths,
> = paths[P][M] extends {
  responses:
    { 200: JsonContent<infer Result> } | { 201: JsonContent<infer Result> };
}
  ? Result
  : void;
