import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Api } from '../../server/http/api';
import { registerJsonParser } from '../../server/http/jsonParser';

export const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** A Fastify server that takes zod schemas, and whose `close` does not wait for open requests. */
export function createHttpServer(): Api {
  const server: Api = Fastify({ forceCloseConnections: true });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerJsonParser(server);
  return server;
}

/** Returns the name under which a browser or a phone reaches a server that listens on `host`. */
export function getPublicHostname(host: string): string {
  if (host === LOOPBACK_HOST) return 'localhost';
  if (!WILDCARD_HOSTS.includes(host)) return host;
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return networkAddress?.address ?? 'localhost';
}

/** Starts listening and returns the origin of `server`. Port 0 selects a free port. */
export async function startListening(server: Api, host = LOOPBACK_HOST, port = 0): Promise<string> {
  await server.listen({ host, port });
  return `http://${getPublicHostname(host)}:${(server.server.address() as AddressInfo).port}`;
}
