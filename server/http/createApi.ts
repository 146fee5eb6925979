import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import underPressure from '@fastify/under-pressure';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { errorBodySchema } from '../../domain/schemas/common';
import { createAuthenticator } from '../auth/authenticate';
import type { ServerContext } from '../context';
import { SECOND_MS } from '../time';
import type { Api } from './api';
import { ApiError, createNotFoundError } from './apiError';
import { handleError } from './errorHandler';
import { registerJsonParser } from './jsonParser';
import { compileSerializer, compileValidator } from './schemaCompilers';

const MAX_JSON_BODY_BYTES = 64 * 1024;
/** A slow database leaves the event loop idle, so the queue of the pool needs its own bound. */
const MAX_WAITING_QUERY_COUNT = 500;
const OVERLOAD_RETRY_AFTER_SECONDS = 2;

function registerRequestHooks(api: Api, context: ServerContext): void {
  const authenticateRequest = createAuthenticator(context);
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id);
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    if (context.pool.waitingCount >= MAX_WAITING_QUERY_COUNT) {
      throw new ApiError('service_unavailable', OVERLOAD_RETRY_AFTER_SECONDS);
    }
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.caller = await authenticateRequest(request.headers.authorization);
  });
  api.addHook('onResponse', (request, reply, done) => {
    // The route pattern, not the URL: a query can hold a card number or a hand-off code.
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
    done();
  });
}

async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Saldika API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const security = input.route.config?.isPublic ? [] : [{ bearer: [] }];
      const response = { ...(input.schema?.response ?? {}), default: errorBodySchema };
      return jsonSchemaTransform({ ...input, schema: { ...input.schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { isPublic: true } }, async () => api.swagger());
}

/** Builds the HTTP server with everything that its routes share. */
export async function createApi(context: ServerContext): Promise<Api> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const api: Api = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 60 * SECOND_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
  });
  api.setValidatorCompiler(compileValidator);
  api.setSerializerCompiler(compileSerializer);
  registerJsonParser(api);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw createNotFoundError();
  });

  await api.register(cors, {
    origin: settings.appUrls
      .filter((appUrl) => appUrl.startsWith('http'))
      .map((appUrl) => new URL(appUrl).origin),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['card-system', 'content-disposition', 'retry-after'],
    maxAge: 7200,
  });
  await api.register(underPressure, {
    maxEventLoopDelay: settings.maxEventLoopDelayMs,
    retryAfter: OVERLOAD_RETRY_AFTER_SECONDS,
  });
  registerRequestHooks(api, context);
  await registerOpenApi(api);
  api.get('/health', { config: { isPublic: true } }, async () => {
    await sql`SELECT 1`.execute(context.db);
    return { status: 'ok' };
  });
  return api;
}
