// eslint-disable-next-line no-restricted-imports -- The generated module holds types only.
import type { components } from '../data/api/schema.gen';

/** A type of the API contract, such as `Schema<'Profile'>`. */
export type Schema<Name extends keyof components['schemas']> =
  components['schemas'][Name];
