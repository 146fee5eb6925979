import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../domain/schemas/common';
import {
  operatorConfigSchema,
  passProductIdSchema,
  passProductSchema,
} from '../../domain/schemas/config';
import { nfcCommandsSchema, nfcStepRequestSchema } from '../../domain/schemas/nfc';
import {
  cardSnapshotSchema,
  eventPageSchema,
  MAX_CARDS_PER_LOOKUP,
  nfcRelayReplySchema,
  operatorLoadSchema,
  operatorTripSchema,
  orderRequestSchema,
  orderSchema,
  passPeriodSchema,
} from './cardSystem';

export const API_KEY_HEADER = 'x-api-key';

const MAX_EVENTS_PER_PAGE = 1000;

export interface Operation {
  method: 'GET' | 'POST' | 'PUT';
  /** `{id}` is a UUID that Saldika chooses. A card number is only ever sent in a body. */
  path: string;
  summary: string;
  description?: string;
  body?: z.ZodType;
  /**
   * The body of status 200. "Not found" is stated in this body, because a 404 can also come from a
   * misconfigured proxy. Any other status means that the outcome is unknown.
   */
  reply: z.ZodType;
}

const cardNumberSchema = cardSnapshotSchema.shape.number;
const cardRequestSchema = z.object({ cardNumber: cardNumberSchema });
const cursorSchema = createTextSchema(200).nullable();

/** The HTTP API that an operator implements. */
export const OPERATIONS = {
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Get the number format, limits, fares and approved phones',
    reply: operatorConfigSchema,
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List the passes on sale',
    reply: z.object({ products: z.array(passProductSchema) }),
  },
  getCards: {
    method: 'POST',
    path: '/cards/lookup',
    summary: 'Get the current snapshots of cards',
    description: 'Unknown numbers are left out of the reply.',
    body: z.object({ cardNumbers: z.array(cardNumberSchema).max(MAX_CARDS_PER_LOOKUP) }),
    reply: z.object({ cards: z.array(cardSnapshotSchema) }),
  },
  listTrips: {
    method: 'POST',
    path: '/cards/trips',
    summary: 'List the latest trips of a card',
    description: 'Newest first. Saldika shows 6. Empty for an unknown card.',
    body: cardRequestSchema,
    reply: z.object({ trips: z.array(operatorTripSchema) }),
  },
  listLoads: {
    method: 'POST',
    path: '/cards/loads',
    summary: 'List the latest loads of a card, from any sales channel',
    description: 'Newest first. Saldika shows 3. Empty for an unknown card.',
    body: cardRequestSchema,
    reply: z.object({ loads: z.array(operatorLoadSchema) }),
  },
  quotePass: {
    method: 'POST',
    path: '/cards/pass-quote',
    summary: 'Get the period that a pass would have if it were loaded today',
    description:
      'It starts today, or on the day after the last loaded pass ends. ' +
      '`period` is null for an unknown card or product.',
    body: cardRequestSchema.extend({ passProductId: passProductIdSchema }),
    reply: z.object({ period: passPeriodSchema.nullable() }),
  },
  putOrder: {
    method: 'PUT',
    path: '/orders/{id}',
    summary: 'Place a paid order',
    description:
      'A new order is `accepted` or `refused`. A repeated id returns the order as it stands, ' +
      'whatever the body. Saldika refunds a `refused` order, so it must never be loaded.',
    body: orderRequestSchema,
    reply: z.object({ order: orderSchema }),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/{id}',
    summary: 'Get an order',
    description: '`order` is null for an unknown id.',
    reply: z.object({ order: orderSchema.nullable() }),
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/{id}/cancel',
    summary: 'Cancel an order',
    description:
      'Cancels an `accepted` order, and returns any other unchanged. An unknown id is recorded as ' +
      '`cancelled`. Saldika refunds a `cancelled` order, so it must never be loaded. While a bus ' +
      'may still hold the order, leave it `accepted`, and Saldika asks again.',
    reply: z.object({ order: orderSchema }),
  },
  listLoadedOrders: {
    method: 'POST',
    path: '/loaded-orders/search',
    summary: 'List the orders loaded in [from, to), for reconciliation',
    description: '`cursor` is null for the first page, and `nextCursor` is null on the last.',
    body: z.object({ from: instantSchema, to: instantSchema, cursor: cursorSchema }),
    reply: z.object({ orders: z.array(orderSchema), nextCursor: cursorSchema }),
  },
  startNfcSession: {
    method: 'PUT',
    path: '/nfc-sessions/{id}',
    summary: 'Start an NFC session and get its first commands',
    description: 'A null `orderId` starts a read. A repeated id returns the same commands.',
    body: z.object({ orderId: idSchema.nullable() }),
    reply: nfcCommandsSchema,
  },
  relayNfcStep: {
    method: 'POST',
    path: '/nfc-sessions/{id}/steps',
    summary: 'Submit the responses of the card, and get the next commands or the verdict',
    description:
      'The body comes from an untrusted phone. A repeated `seq` replays its reply. ' +
      'An unknown session is `expired`.',
    body: nfcStepRequestSchema,
    reply: z.object({
      result: z.union([nfcRelayReplySchema, z.enum(['out_of_order', 'expired'])]),
    }),
  },
  listEvents: {
    method: 'POST',
    path: '/events/poll',
    summary: 'Read the event feed',
    description:
      'Oldest first. A null `cursor` starts at the oldest retained event. An event must never ' +
      'become visible before a cursor that was already returned.',
    body: z.object({ cursor: cursorSchema, limit: z.int().min(1).max(MAX_EVENTS_PER_PAGE) }),
    reply: eventPageSchema,
  },
} as const satisfies Record<string, Operation>;

type Operations = typeof OPERATIONS;

export type OperationName = keyof Operations;
export type OperationReply<Name extends OperationName> = z.output<Operations[Name]['reply']>;
export type OperationBody<Name extends OperationName> = Operations[Name] extends {
  body: infer Schema;
}
  ? z.output<Schema>
  : undefined;
