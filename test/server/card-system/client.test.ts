import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createCardSystemClient } from '../../../server/gateways/cardSystemClient';
import { GatewayError } from '../../../server/gateways/gatewayError';

const CARD_NUMBER = '123456789015';

async function connectClient(listener: RequestListener, timeoutMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/`;
  const client = createCardSystemClient({ baseUrl, apiKey: 'secret-key', timeoutMs });
  onTestFinished(async () => {
    server.close();
    server.closeAllConnections();
    await client.close();
  });
  return client;
}

test('a request has the API key and the path prefix, and no card number in its URL', async () => {
  let received;
  const client = await connectClient((request, response) => {
    received = { url: request.url, apiKey: request.headers['x-api-key'] };
    response.end('{"trips":[]}');
  });
  await client.listTrips(CARD_NUMBER);
  expect(received).toEqual({ url: '/v1/cards/trips', apiKey: 'secret-key' });
});

test('a reply that never ends times out, even while bytes arrive', async () => {
  const client = await connectClient((_request, response) => {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  }, 100);
  await expect(client.getConfig()).rejects.toThrow('timed out after 100 ms');
});

test('an oversized reply is refused', async () => {
  const client = await connectClient((_request, response) => {
    response.end('{"trips":[]}'.padEnd(17 * 1024 * 1024));
  });
  await expect(client.listTrips(CARD_NUMBER)).rejects.toThrow(GatewayError);
});

test('status 404 is an unknown outcome, not a missing order', async () => {
  const client = await connectClient((_request, response) => {
    response.writeHead(404).end('{"order":null}');
  });
  await expect(client.getOrder(randomUUID())).rejects.toThrow(GatewayError);
});

test('a reply about another order is refused', async () => {
  const emptyFields = { readyAt: null, loadedAt: null, passPeriod: null, card: null };
  const order = { id: randomUUID(), status: 'cancelled', loadedCents: 0, ...emptyFields };
  const client = await connectClient((_request, response) => {
    response.end(JSON.stringify({ order }));
  });
  await expect(client.cancelOrder(randomUUID())).rejects.toThrow(`returned order ${order.id}`);
});

test.each([
  ['an error status', 500, `{"message":"card ${CARD_NUMBER} failed"}`],
  ['a body that is not JSON', 200, `${CARD_NUMBER} <html>`],
  ['a body that fails the schema', 200, `{"cards":[{"number":"${CARD_NUMBER}"}]}`],
])('%s gives a GatewayError without the card number', async (_name, status, body) => {
  const client = await connectClient((_request, response) => response.writeHead(status).end(body));
  const error = await client.getCards([CARD_NUMBER]).catch((caught: unknown) => caught);
  expect(error).toBeInstanceOf(GatewayError);
  expect(inspect(error)).not.toContain(CARD_NUMBER);
});
