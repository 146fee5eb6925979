import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  returnUrlSchema,
} from './common';

export const topUpKindSchema = z.enum(['wallet', 'pass']);
const topUpChannelSchema = z.enum(['online', 'nfc', 'auto']);
const topUpStateSchema = z.enum([
  'pending_payment',
  'paid',
  'pending_card',
  'applied',
  'failed',
  'refunded',
]);

const failureReasonSchema = z.enum([
  'payment_declined',
  'authentication_required',
  'checkout_expired',
  'cancelled',
  'order_refused',
  'card_blocked',
  'not_collected',
  'nfc_not_written',
  'staff_decision',
]);

export const topUpSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  userId: idSchema,
  kind: topUpKindSchema,
  amountCents: centsSchema,
  passProductId: z.string().nullable(),
  channel: topUpChannelSchema,
  state: topUpStateSchema.describe('`failed` with a `paidAt` means that a refund is in progress'),
  paymentRef: z.string(),
  idempotencyKey: z.string(),
  createdAt: instantSchema,
  appliedAt: instantSchema.nullable(),
  receiptUrl: z.string().nullable(),
  reference: z.string().describe('Short reference to quote to support'),
  receiptNumber: z.int().nullable(),
  cardNumber: z.string(),
  cardAlias: z.string().nullable(),
  passName: z.string().nullable(),
  passStartDate: calendarDateSchema.nullable(),
  passEndDate: calendarDateSchema.nullable(),
  checkoutUrl: z.string().nullable().describe('Set while the rider has yet to pay'),
  failureReason: failureReasonSchema.nullable(),
  isInDoubt: z.boolean().describe('An NFC write has no verified answer yet'),
  paidAt: instantSchema.nullable(),
  orderedAt: instantSchema.nullable().describe('When the card system accepted the order'),
  readyAt: instantSchema.nullable().describe('From when a bus can load the order'),
  cancelRequestedAt: instantSchema.nullable(),
  failedAt: instantSchema.nullable(),
  refundedAt: instantSchema.nullable(),
});

/** `POST /topups`. The gateway redirects to `returnUrl` with `topUpId` added to its query. */
export const topUpRequestSchema = z.object({
  cardId: idSchema,
  kind: topUpKindSchema,
  amountCents: centsSchema,
  passProductId: createTextSchema(100).nullish(),
  channel: topUpChannelSchema.exclude(['auto']),
  idempotencyKey: createTextSchema(200).min(1),
  paymentMethodId: idSchema.nullish(),
  savePaymentMethod: z.boolean().optional(),
  returnUrl: returnUrlSchema.nullish(),
});

/** `GET /topups`. `q` matches alias, card number, reference, receipt number, pass or amount. */
export const topUpQuerySchema = pageQuerySchema.extend({
  cardId: idSchema.optional(),
  q: createTextSchema(100).optional(),
});

/** `GET /statements`. Both dates are included and are in the time zone of the operator. */
export const statementQuerySchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  format: z.enum(['pdf', 'csv']).default('pdf'),
  cardId: idSchema.optional(),
});

export type TopUp = z.infer<typeof topUpSchema>;
export type TopUpKind = TopUp['kind'];
export type TopUpChannel = TopUp['channel'];
export type TopUpState = TopUp['state'];
export type FailureReason = z.infer<typeof failureReasonSchema>;
export type TopUpRequest = z.infer<typeof topUpRequestSchema>;
export type TopUpQuery = z.infer<typeof topUpQuerySchema>;
export type StatementQuery = z.infer<typeof statementQuerySchema>;
