import type { ErrorCode } from '../domain/errors';
import { i18n } from '../locales/i18n';
import type { ClientErrorCode } from '../types/errors';

type AnyErrorCode = ErrorCode | ClientErrorCode;

export class ApiError extends Error {
  readonly code: AnyErrorCode;
  /** The HTTP status; undefined when no reply arrived. */
  readonly status: number | undefined;

  constructor(code: AnyErrorCode, message: string = code, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }

  /** True when the server gave no answer, so the request may or may not have taken effect. */
  get isConnectionFailure(): boolean {
    return this.code === 'offline' || this.code === 'timeout';
  }
}

export function hasErrorCode(error: unknown, ...codes: AnyErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The translated text for any thrown value. A code from a newer server gets the generic text. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unexpected';
  return i18n.t([`errors.${code}`, 'errors.unexpected']);
}
