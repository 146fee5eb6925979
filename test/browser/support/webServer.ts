import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import type { AddressInfo } from 'node:net';

export const API_PREFIX = '/api';
export const DEV_CONSOLE_PREFIX = '/dev-console';

/**
 * Serves the web export on a free port. The backend needs this server's URL to start, so the
 * caller fills in `upstreams` afterwards.
 */
export async function startWebServer(exportDirectory: string) {
  const upstreams = { [API_PREFIX]: '', [DEV_CONSOLE_PREFIX]: '' };
  const server = fastify({ forceCloseConnections: true });

  for (const prefix of [API_PREFIX, DEV_CONSOLE_PREFIX] as const) {
    await server.register(fastifyHttpProxy, {
      prefix,
      upstream: '',
      // By default the proxy repeats a GET that was answered with 503.
      retryMethods: [],
      replyOptions: { getUpstream: () => upstreams[prefix] },
    });
  }
  await server.register(fastifyStatic, { root: exportDirectory });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  await server.listen({ host: '127.0.0.1', port: 0 });

  const { port } = server.server.address() as AddressInfo;
  return { url: `http://localhost:${port}`, upstreams, close: () => server.close() };
}
