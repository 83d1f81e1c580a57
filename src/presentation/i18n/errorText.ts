import { ApiError, ConnectionError } from '../../data/api/ApiError';
import { t } from '.';

/** Returns the sentence that the artist reads about `error`. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.problem.detail;
  }
  return error instanceof ConnectionError
    ? t('common.errors.connection')
    : t('common.errors.unexpected');
}
