import { z } from 'zod';
import { cardFactsSchema, cardTopUpSchema, tripSchema } from '../../domain/schemas/cards';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../../domain/schemas/common';
import type { OperatorConfig, PassProduct } from '../../domain/schemas/config';
import type { NfcCommands, NfcStepRequest } from '../../domain/schemas/nfc';
import { nfcCommandsSchema, nfcOutcomeSchema } from '../../domain/schemas/nfc';
import { topUpKindSchema } from '../../domain/schemas/topUps';

export const MAX_CARDS_PER_LOOKUP = 100;

const cardNumberSchema = cardFactsSchema.shape.number;
const versionSchema = z.int().min(0).describe('Grows with each change of the card');

export const cardSnapshotSchema = cardFactsSchema.extend({
  version: versionSchema,
  openOrderIds: z.array(idSchema).describe('Orders for this card that are accepted or in doubt'),
});

export const passPeriodSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.describe('Last valid day'),
});

export const operatorTripSchema = tripSchema.omit({ cardId: true });
export const operatorLoadSchema = cardTopUpSchema.omit({ cardId: true });

export const orderRequestSchema = z.object({
  cardNumber: cardNumberSchema,
  kind: topUpKindSchema,
  amountCents: centsSchema,
  passProductId: z.string().nullable(),
  delivery: z
    .enum(['bus', 'nfc'])
    .describe('A bus loads only `bus` orders. An NFC session loads either'),
});

export const orderSchema = z.object({
  id: idSchema,
  status: z
    .enum(['accepted', 'in_doubt', 'loaded', 'refused', 'cancelled'])
    .describe(
      'The last three are final. `in_doubt` lasts from the release of an NFC commit command ' +
        'until a verified answer, read or bus ride makes the order `loaded` or `accepted` again',
    ),
  loadedCents: centsSchema,
  readyAt: instantSchema.nullable().describe('From when a bus can load it'),
  loadedAt: instantSchema.nullable(),
  passPeriod: passPeriodSchema.nullable().describe('The period of a pass, once loaded'),
  card: cardSnapshotSchema
    .nullable()
    .describe('The card now, including this load if `loaded`. null only for an unknown card'),
});

export const nfcVerdictSchema = z.object({
  outcome: nfcOutcomeSchema,
  card: cardSnapshotSchema.nullable().describe('Set only if the card proved its identity'),
});

export const nfcRelayReplySchema = z.union([nfcCommandsSchema, nfcVerdictSchema]);

export const operatorEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('card_changed'),
    cardNumber: cardNumberSchema,
    version: versionSchema,
  }),
  z.object({ type: z.literal('order_changed'), orderId: idSchema }),
  z.object({
    type: z.literal('service_notice'),
    id: createTextSchema(100),
    title: z.string().max(500),
    body: z.string().max(10_000),
  }),
]);

export const eventPageSchema = z.object({
  events: z.array(operatorEventSchema),
  cursor: createTextSchema(200).describe('Position after the last event of this page'),
});

export type CardSnapshot = z.infer<typeof cardSnapshotSchema>;
export type PassPeriod = z.infer<typeof passPeriodSchema>;
export type OperatorTrip = z.infer<typeof operatorTripSchema>;
export type OperatorLoad = z.infer<typeof operatorLoadSchema>;
export type OrderRequest = z.infer<typeof orderRequestSchema>;
export type Order = z.infer<typeof orderSchema>;
export type NfcVerdict = z.infer<typeof nfcVerdictSchema>;
export type NfcRelayReply = z.infer<typeof nfcRelayReplySchema>;
export type OperatorEvent = z.infer<typeof operatorEventSchema>;
export type EventPage = z.infer<typeof eventPageSchema>;

/** Each call has a time-out, and throws `GatewayError` when its outcome is unknown. */
export interface CardSystem {
  getConfig(): Promise<OperatorConfig>;
  listProducts(): Promise<PassProduct[]>;
  /** Takes up to `MAX_CARDS_PER_LOOKUP` numbers, and leaves unknown ones out of the result. */
  getCards(cardNumbers: string[]): Promise<CardSnapshot[]>;
  /** Newest first. */
  listTrips(cardNumber: string): Promise<OperatorTrip[]>;
  /** Newest first. */
  listLoads(cardNumber: string): Promise<OperatorLoad[]>;
  /** The period that the pass would have if it were loaded today. null for an unknown product. */
  quotePass(cardNumber: string, passProductId: string): Promise<PassPeriod | null>;
  /** Idempotent: a repeated `id` returns the order as it stands. */
  putOrder(id: string, request: OrderRequest): Promise<Order>;
  getOrder(id: string): Promise<Order | null>;
  /**
   * Cancels an `accepted` order, and returns any other unchanged. An unknown `id` is recorded as
   * `cancelled`, so that a delayed `putOrder` loads nothing.
   */
  cancelOrder(id: string): Promise<Order>;
  /** Orders loaded in [from, to). */
  listLoadedOrders(from: Date, to: Date): AsyncIterable<Order>;
  /** Idempotent. A null `orderId` starts a read. */
  startNfcSession(id: string, orderId: string | null): Promise<NfcCommands>;
  /** A repeated `seq` replays its reply. */
  relayNfcStep(
    id: string,
    step: NfcStepRequest,
  ): Promise<NfcRelayReply | 'out_of_order' | 'expired'>;
  /** A null `cursor` starts at the oldest retained event. */
  listEvents(cursor: string | null, limit: number): Promise<EventPage>;
}
