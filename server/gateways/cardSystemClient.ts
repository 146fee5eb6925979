import type { CardSystem, Order } from './cardSystem';
import {
  API_KEY_HEADER,
  OPERATIONS,
  type OperationBody,
  type OperationName,
  type OperationReply,
} from './cardSystemContract';
import { GatewayError } from './gatewayError';
import { createHttpClient } from './httpClient';

export interface CardSystemClientOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs?: number;
}

export interface CardSystemClient extends CardSystem {
  close(): Promise<void>;
}

/** The status of an order decides a refund, so a reply about another order is no answer. */
function verifyOrderId(order: Order, expectedId: string): Order {
  if (order.id.toLowerCase() !== expectedId.toLowerCase()) {
    throw new GatewayError('card_system', `returned order ${order.id} for order ${expectedId}`);
  }
  return order;
}

export function createCardSystemClient(options: CardSystemClientOptions): CardSystemClient {
  const httpClient = createHttpClient({
    service: 'card_system',
    baseUrl: options.baseUrl,
    headers: { [API_KEY_HEADER]: options.apiKey },
    timeoutMs: options.timeoutMs,
  });

  async function callOperation<Name extends OperationName>(
    name: Name,
    { id = '', body }: { id?: string; body?: OperationBody<Name> } = {},
  ): Promise<OperationReply<Name>> {
    const { method, path, reply: replySchema } = OPERATIONS[name];
    const reply = await httpClient.sendRequest({
      method,
      path: path.replace('{id}', encodeURIComponent(id)),
      body,
    });
    return reply.parseBody(replySchema) as OperationReply<Name>;
  }

  return {
    getConfig: () => callOperation('getConfig'),
    async listProducts() {
      return (await callOperation('listProducts')).products;
    },
    async getCards(cardNumbers) {
      return (await callOperation('getCards', { body: { cardNumbers } })).cards;
    },
    async listTrips(cardNumber) {
      return (await callOperation('listTrips', { body: { cardNumber } })).trips;
    },
    async listLoads(cardNumber) {
      return (await callOperation('listLoads', { body: { cardNumber } })).loads;
    },
    async quotePass(cardNumber, passProductId) {
      return (await callOperation('quotePass', { body: { cardNumber, passProductId } })).period;
    },
    async putOrder(id, request) {
      const { order } = await callOperation('putOrder', { id, body: request });
      return verifyOrderId(order, id);
    },
    async getOrder(id) {
      const { order } = await callOperation('getOrder', { id });
      return order && verifyOrderId(order, id);
    },
    async cancelOrder(id) {
      const { order } = await callOperation('cancelOrder', { id });
      return verifyOrderId(order, id);
    },
    async *listLoadedOrders(from, to) {
      const period = { from: from.toISOString(), to: to.toISOString() };
      let cursor: string | null = null;
      do {
        const page: OperationReply<'listLoadedOrders'> = await callOperation('listLoadedOrders', {
          body: { ...period, cursor },
        });
        yield* page.orders;
        cursor = page.nextCursor;
      } while (cursor !== null);
    },
    startNfcSession: (id, orderId) => callOperation('startNfcSession', { id, body: { orderId } }),
    async relayNfcStep(id, step) {
      return (await callOperation('relayNfcStep', { id, body: step })).result;
    },
    listEvents: (cursor, limit) => callOperation('listEvents', { body: { cursor, limit } }),
    close: () => httpClient.close(),
  };
}
