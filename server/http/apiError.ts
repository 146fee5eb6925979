import { API_ERRORS, type ErrorCode, type ParseResult } from '../../domain/errors';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(API_ERRORS[code][1]);
    this.name = 'ApiError';
  }
}

/** Throws the code that a check in `domain/` returned, if any. */
export function throwIfViolated(code: ErrorCode | null): void {
  if (code) throw new ApiError(code);
}

export function unwrapParseResult<Value>(result: ParseResult<Value>): Value {
  if (!result.ok) throw new ApiError(result.code);
  return result.value;
}

export function createNotFoundError(): ApiError {
  return new ApiError('not_found');
}
