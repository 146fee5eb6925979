import { z } from 'zod';
import { CURRENCY, type Language } from '../../domain/limits';
import { PaymentsApiError } from './apiErrors';
import { hasCardExpired } from './bankCards';
import { createTimestamp, type PaymentsContext } from './context';
import { buildPaymentResponse, PAYMENT_TOKEN_PREFIX } from './responses';
import { UNPAID_STATUSES, type MethodRow, type PaymentRow, type PaymentStatus } from './tables';

export const paymentRequestSchema = z.object({
  payment_id: z.string().length(30),
  amount: z.int().min(0),
  currency: z.literal(CURRENCY),
  customer_id: z.string().regex(/^[\w-]{1,64}$/),
  description: z.string(),
  return_url: z.url({ protocol: /^https?$/ }),
  confirm: z.boolean().default(false),
  payment_link: z.boolean().default(false),
  off_session: z.boolean().default(false),
  setup_future_usage: z.literal('off_session').optional(),
  payment_token: z.string().optional(),
  recurring_details: z
    .object({ type: z.literal('payment_method_id'), data: z.string() })
    .optional(),
});
type PaymentRequest = z.infer<typeof paymentRequestSchema>;

const EVENT_TYPES: Partial<Record<PaymentStatus, string>> = {
  succeeded: 'payment_succeeded',
  failed: 'payment_failed',
  cancelled: 'payment_cancelled',
  requires_customer_action: 'action_required',
};

export async function emitPaymentEvent(
  context: PaymentsContext,
  payment: PaymentRow,
): Promise<void> {
  const type = EVENT_TYPES[payment.status];
  if (!type) return;
  await context.webhooks.emitEvent({
    paymentId: payment.id,
    type,
    content: { type: 'payment_details', object: buildPaymentResponse(payment, context.publicUrl) },
  });
}

export async function getPayment(context: PaymentsContext, id: string): Promise<PaymentRow> {
  return context.db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new PaymentsApiError('not_found', 'Payment does not exist'));
}

function findViolatedPrecondition(request: PaymentRequest): string | null {
  if (request.recurring_details && !(request.off_session && request.confirm)) {
    return 'recurring_details requires off_session and confirm';
  }
  if (request.payment_link === request.confirm) return 'set one of payment_link and confirm';
  if (request.amount === 0 && !request.setup_future_usage) {
    return 'an amount of 0 requires setup_future_usage';
  }
  return null;
}

async function findRequestedMethod(
  context: PaymentsContext,
  request: PaymentRequest,
): Promise<MethodRow | null> {
  const methodId =
    request.recurring_details?.data ?? request.payment_token?.slice(PAYMENT_TOKEN_PREFIX.length);
  if (methodId === undefined) return null;
  return context.db
    .selectFrom('methods')
    .selectAll()
    .where('id', '=', methodId)
    .where('customerId', '=', request.customer_id)
    .executeTakeFirstOrThrow(
      () => new PaymentsApiError('not_found', 'Payment method does not exist'),
    );
}

function decideCharge(context: PaymentsContext, method: MethodRow): PaymentStatus {
  const isDeclined =
    context.faults.mode === 'refuse' ||
    method.behavior === 'decline' ||
    hasCardExpired(method.card, context.clock.now());
  if (isDeclined) return 'failed';
  return method.behavior === 'authenticate' ? 'requires_customer_action' : 'succeeded';
}

export async function createPayment(
  context: PaymentsContext,
  request: PaymentRequest,
  language: Language,
): Promise<PaymentRow> {
  const violation = findViolatedPrecondition(request);
  if (violation) throw new PaymentsApiError('precondition_failed', violation);
  // As in Hyperswitch, a deleted method is reported before a duplicate payment id is.
  const method = await findRequestedMethod(context, request);
  const payment = await context.db
    .insertInto('payments')
    .values({
      id: request.payment_id,
      customerId: request.customer_id,
      amountCents: request.amount,
      description: request.description,
      language,
      returnUrl: request.return_url,
      shouldSaveMethod: request.setup_future_usage !== undefined,
      status: method ? decideCharge(context, method) : 'requires_payment_method',
      methodId: method?.id ?? null,
      card: method?.card ?? null,
      createdAt: createTimestamp(context),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new PaymentsApiError('duplicate_id', 'Payment already exists'));
  void emitPaymentEvent(context, payment);
  return payment;
}

export async function cancelPayment(context: PaymentsContext, id: string): Promise<PaymentRow> {
  const payment = await context.db
    .updateTable('payments')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .where('status', 'in', UNPAID_STATUSES)
    .returningAll()
    .executeTakeFirst();
  if (!payment) {
    const { status } = await getPayment(context, id);
    throw new PaymentsApiError('precondition_failed', `Cannot cancel a payment that is ${status}`);
  }
  void emitPaymentEvent(context, payment);
  return payment;
}
