import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';

const routesByServer = new WeakMap<object, string[]>();

// Fastify announces each new instance here, before it has any route.
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };
  const routes: string[] = [];
  routesByServer.set(fastify, routes);
  fastify.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
  });
});

/** Lists all routes of `api` as "GET /cards/:id", except the implicit HEAD and CORS routes. */
export function listRoutes(api: object): string[] {
  return routesByServer.get(api)!.filter((route) => !/^(HEAD |OPTIONS \*$)/.test(route));
}
