import { z } from 'zod';
import type { Payment, Refund, SavedMethod } from '../paymentGateway';

/** Any other status, such as `requires_capture` or `conflicted`, needs a person's decision. */
const PAYMENT_STATUSES = new Map<string, Payment['status']>([
  ['requires_payment_method', 'awaiting_payer'],
  ['requires_confirmation', 'awaiting_payer'],
  ['requires_customer_action', 'awaiting_payer'],
  ['processing', 'processing'],
  ['succeeded', 'captured'],
  ['partially_captured', 'captured'],
  ['failed', 'declined'],
  ['cancelled', 'cancelled'],
  ['expired', 'cancelled'],
]);
const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;

const pageUrlSchema = z.url({ protocol: /^https?$/ });
const timestampSchema = z.iso.datetime({ offset: true }).nullish();

const cardSchema = z.object({
  card_network: z.string().nullish(),
  last4: z.string(),
  card_exp_month: z.string().regex(/^\d{1,2}$/),
  card_exp_year: z.string().regex(/^(20)?\d{2}$/),
});

export const paymentReplySchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  net_amount: z.int(),
  amount_received: z.int().nullish(),
  currency: z.string(),
  created: timestampSchema,
  payment_link: z.object({ link: pageUrlSchema }).nullish(),
  next_action: z.object({ redirect_to_url: pageUrlSchema.optional() }).nullish(),
  payment_method_id: z.string().nullish(),
  // A wallet payment or an incomplete card has no method to save, and is still a valid payment.
  payment_method_data: z.object({ card: cardSchema }).nullable().catch(null),
});

export const refundReplySchema = z.object({
  refund_id: z.string(),
  payment_id: z.string(),
  amount: z.int(),
  status: z.string(),
  created_at: timestampSchema,
});

export const paymentListSchema = z.object({ data: z.array(paymentReplySchema) });
export const refundListSchema = z.object({ data: z.array(refundReplySchema) });
export const methodDeletionSchema = z.object({ deleted: z.literal(true) });

export const methodListSchema = z.object({
  customer_payment_methods: z.array(
    z.object({
      payment_method_id: z.string(),
      payment_token: z.string(),
      requires_cvv: z.boolean(),
    }),
  ),
});

/** A 404 from a proxy or for a wrong base URL lacks this code, and proves nothing. */
export const notFoundSchema = z.object({
  error: z.object({ code: z.literal('HE_02'), message: z.string() }),
});

export const webhookSchema = z.object({
  content: z.object({ object: z.object({ payment_id: z.string() }) }),
});

type PaymentReply = z.infer<typeof paymentReplySchema>;

function toSavedMethod(reply: PaymentReply): SavedMethod | null {
  const card = reply.payment_method_data?.card;
  if (!reply.payment_method_id || !card) return null;
  return {
    gatewayMethodId: reply.payment_method_id,
    brand: card.card_network ?? 'Card',
    last4: card.last4,
    expiryMonth: Number(card.card_exp_month),
    expiryYear: 2000 + Number(card.card_exp_year.slice(-2)),
  };
}

export function toPayment(reply: PaymentReply): Payment {
  const status = PAYMENT_STATUSES.get(reply.status) ?? 'unrecognized';
  const isCaptured = status === 'captured';
  const pageUrl = reply.next_action?.redirect_to_url ?? reply.payment_link?.link ?? null;
  return {
    id: reply.payment_id,
    status,
    capturedCents: isCaptured ? (reply.amount_received ?? reply.net_amount) : 0,
    currency: reply.currency,
    checkoutUrl: status === 'awaiting_payer' ? pageUrl : null,
    savedMethod: isCaptured ? toSavedMethod(reply) : null,
  };
}

export function toRefund(reply: z.infer<typeof refundReplySchema>): Refund {
  return {
    id: reply.refund_id,
    paymentId: reply.payment_id,
    amountCents: reply.amount,
    status: REFUND_STATUSES.find((status) => status === reply.status) ?? 'unrecognized',
  };
}
