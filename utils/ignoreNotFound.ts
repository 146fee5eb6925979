import { hasErrorCode } from './apiError';

/** A rejection handler for deletions: a retry after a lost reply gets 404, and has succeeded. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
