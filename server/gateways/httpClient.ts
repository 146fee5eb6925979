import { Pool } from 'undici';
import type { z } from 'zod';
import { SECOND_MS } from '../time';
import { GatewayError, type ExternalService } from './gatewayError';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_REPLY_BYTES = 16 * 1024 * 1024;

export interface HttpClientOptions {
  service: ExternalService;
  /** May include a path prefix. */
  baseUrl: string;
  headers: Record<string, string>;
  /** Covers the whole call, from connecting to the last byte of the reply. */
  timeoutMs?: number;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Appears in error messages, so it must hold no card number or secret. */
  path: string;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
}

export interface HttpReply {
  status: number;
  /** Throws `GatewayError` unless the status is `expectedStatus` and the JSON fits `schema`. */
  parseBody<Schema extends z.ZodType>(schema: Schema, expectedStatus?: number): z.output<Schema>;
}

export interface HttpClient {
  /** Resolves for any HTTP status. Throws `GatewayError` when no complete reply arrives. */
  sendRequest(request: HttpRequest): Promise<HttpReply>;
  close(): Promise<void>;
}

/** Error messages never quote `text`, which can hold card numbers. */
function createReply(
  status: number,
  text: string,
  createError: (reason: string) => GatewayError,
): HttpReply {
  function parseJson(): unknown {
    try {
      return JSON.parse(text);
    } catch {
      throw createError('returned a body that is not JSON');
    }
  }

  return {
    status,
    parseBody(schema, expectedStatus = 200) {
      if (status !== expectedStatus) throw createError(`returned status ${status}`);
      const result = schema.safeParse(parseJson());
      if (result.success) return result.data;
      const fieldPath = result.error.issues[0]?.path.join('.');
      throw createError(`returned a body that is invalid at "${fieldPath}"`);
    },
  };
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { service, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const { origin, pathname } = new URL(options.baseUrl);
  const pathPrefix = pathname.replace(/\/$/, '');
  const jsonHeaders = { ...options.headers, 'content-type': 'application/json' };
  const pool = new Pool(origin, { maxResponseSize: MAX_REPLY_BYTES, connectTimeout: timeoutMs });

  return {
    async sendRequest({ method, path, query, headers, body }) {
      const createError = (reason: string, errorOptions?: ErrorOptions): GatewayError =>
        new GatewayError(service, `${method} ${path} ${reason}`, errorOptions);
      // `AbortSignal.timeout` cannot be cleared, so it would also fire for each finished call.
      const abortController = new AbortController();
      const { signal } = abortController;
      const timer = setTimeout(() => abortController.abort(), timeoutMs);
      try {
        const response = await pool.request({
          method,
          path: pathPrefix + path,
          query,
          headers: { ...(body === undefined ? options.headers : jsonHeaders), ...headers },
          body: JSON.stringify(body),
          signal,
        });
        return createReply(response.statusCode, await response.body.text(), createError);
      } catch (cause) {
        throw createError(signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed', { cause });
      } finally {
        clearTimeout(timer);
      }
    },
    close: () => pool.close(),
  };
}
