import { z } from 'zod';
import { PaymentsApiError } from './apiErrors';
import { createTimestamp, type PaymentsContext } from './context';
import { buildRefundResponse } from './responses';
import type { RefundRow } from './tables';

export const refundRequestSchema = z.object({
  refund_id: z.string().length(30),
  payment_id: z.string().length(30),
  amount: z.int().min(1),
});

async function emitRefundEvent(context: PaymentsContext, refund: RefundRow): Promise<void> {
  if (refund.status === 'pending') return;
  await context.webhooks.emitEvent({
    paymentId: refund.paymentId,
    type: `refund_${refund.status}`,
    content: { type: 'refund_details', object: buildRefundResponse(refund) },
  });
}

export async function createRefund(
  context: PaymentsContext,
  request: z.infer<typeof refundRequestSchema>,
): Promise<RefundRow> {
  const refund = await context.db.transaction().execute(async (transaction) => {
    const payment = await transaction
      .selectFrom('payments')
      .select(['status', 'amountCents'])
      .where('id', '=', request.payment_id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new PaymentsApiError('not_found', 'Payment does not exist'));
    if (payment.status !== 'succeeded') {
      throw new PaymentsApiError('unexpected_state', `The payment is ${payment.status}`);
    }
    const earlierRefunds = await transaction
      .selectFrom('refunds')
      .select('amountCents')
      .where('paymentId', '=', request.payment_id)
      .where('status', '!=', 'failed')
      .execute();
    const reservedCents = earlierRefunds.reduce((sum, { amountCents }) => sum + amountCents, 0);
    // As in Hyperswitch, the amount is checked first, so a repeated full refund fails here.
    if (reservedCents + request.amount > payment.amountCents) {
      throw new PaymentsApiError('refund_exceeds_capture', 'The refund exceeds the capture');
    }
    return transaction
      .insertInto('refunds')
      .values({
        id: request.refund_id,
        paymentId: request.payment_id,
        amountCents: request.amount,
        status: context.refundOutcome,
        createdAt: createTimestamp(context),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new PaymentsApiError('duplicate_id', 'Refund already exists'));
  });
  void emitRefundEvent(context, refund);
  return refund;
}

export async function settlePendingRefunds(
  context: PaymentsContext,
  status: 'succeeded' | 'failed',
): Promise<void> {
  const refunds = await context.db
    .updateTable('refunds')
    .set({ status })
    .where('status', '=', 'pending')
    .returningAll()
    .execute();
  for (const refund of refunds) await emitRefundEvent(context, refund);
}
