import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { API_ERRORS, type ErrorCode } from '../../domain/errors';
import { isDeletedAccountError, isTransientDatabaseError } from '../db/errors';
import { GatewayError } from '../gateways/gatewayError';
import { ApiError } from './apiError';

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  503: 'service_unavailable',
};

function getErrorCode(error: FastifyError): ErrorCode {
  if (error instanceof ApiError) return error.code;
  if (error instanceof GatewayError) return `${error.service}_unavailable`;
  if (isTransientDatabaseError(error)) return 'service_unavailable';
  if (isDeletedAccountError(error)) return 'unauthorized';
  const status = error.statusCode ?? 500;
  return CODES_BY_STATUS[status] ?? (status < 500 ? 'invalid_request' : 'internal_error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const code = getErrorCode(error);
  const [status, defaultMessage] = API_ERRORS[code];
  if (code === 'internal_error') request.log.error({ err: error }, 'request failed');
  else if (status >= 500) request.log.warn({ reason: error.message }, 'request refused');

  if (error instanceof ApiError && error.retryAfterSeconds !== undefined) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  // Only a validation message is passed on: it names the field, and holds no internals.
  const message = error.validation ? error.message : defaultMessage;
  reply.removeHeader('content-disposition');
  reply.status(status).type('application/json').send({ code, message });
}
