import { idParamsSchema } from '../../domain/schemas/common';
import {
  API_KEY_HEADER,
  OPERATIONS,
  type Operation,
  type OperationBody,
  type OperationName,
  type OperationReply,
} from '../../server/gateways/cardSystemContract';
import type { Api } from '../../server/http/api';
import { ControlError } from '../stand-in/controlError';
import { quotePassPeriod } from './calendar';
import { listCardRecords } from './cards';
import { findProduct, getToday, type StandInContext } from './context';
import { listEvents } from './events';
import { relayNfcStep, startNfcSession } from './nfcSessions';
import { cancelOrder, getOrder, listLoadedOrders, putOrder } from './orders';

type Handlers = {
  [Name in OperationName]: (
    context: StandInContext,
    input: { id: string; body: OperationBody<Name> },
  ) => Promise<OperationReply<Name>>;
};

const HANDLERS: Handlers = {
  getConfig: async ({ catalog }) => catalog.config,
  listProducts: async ({ catalog }) => ({ products: catalog.products }),
  async getCards(context, { body }) {
    const records = await listCardRecords(context, body.cardNumbers);
    return { cards: records.map((record) => record.snapshot) };
  },
  async listTrips(context, { body }) {
    const [record] = await listCardRecords(context, [body.cardNumber]);
    return { trips: record?.trips ?? [] };
  },
  async listLoads(context, { body }) {
    const [record] = await listCardRecords(context, [body.cardNumber]);
    return { loads: record?.loads ?? [] };
  },
  async quotePass(context, { body }) {
    const [record] = await listCardRecords(context, [body.cardNumber]);
    const product = findProduct(context, body.passProductId);
    if (!record || !product) return { period: null };
    return { period: quotePassPeriod(record.snapshot, product, getToday(context)) };
  },
  putOrder: async (context, { id, body }) => ({ order: await putOrder(context, id, body) }),
  getOrder: async (context, { id }) => ({ order: await getOrder(context, id) }),
  cancelOrder: async (context, { id }) => ({ order: await cancelOrder(context, id) }),
  listLoadedOrders: (context, { body }) => listLoadedOrders(context, body),
  startNfcSession: (context, { id, body }) => startNfcSession(context, id, body.orderId),
  relayNfcStep: async (context, { id, body }) => ({
    result: await relayNfcStep(context, id, body),
  }),
  listEvents: ({ db }, { body }) => listEvents(db, body.cursor, body.limit),
};

function registerOperation<Name extends OperationName>(
  server: Api,
  context: StandInContext,
  name: Name,
): void {
  const { method, path, body }: Operation = OPERATIONS[name];
  server.route({
    method,
    url: path.replace('{id}', ':id'),
    schema: { ...(body && { body }), ...(path.includes('{id}') && { params: idParamsSchema }) },
    handler: (request) =>
      HANDLERS[name](context, {
        id: (request.params as { id: string }).id,
        body: request.body as OperationBody<Name>,
      }),
  });
}

export function registerRoutes(server: Api, context: StandInContext, apiKey: string): void {
  server.addHook('onRequest', async (request) => {
    if (request.headers[API_KEY_HEADER] !== apiKey) {
      throw new ControlError(401, `${API_KEY_HEADER} is missing or wrong`);
    }
  });
  for (const name of Object.keys(OPERATIONS) as OperationName[]) {
    registerOperation(server, context, name);
  }
}
