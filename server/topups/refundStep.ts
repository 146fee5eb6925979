import type { ServerContext } from '../context';
import type { TopUpRow } from '../db/tables/topUps';
import type { RefundRequest } from '../gateways/paymentGateway';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { getRefundId } from './identifiers';
import { createRefundedResult, createRetryResult, type StepResult } from './step';

const LATE_CAPTURE_WINDOW_MS = 30 * DAY_MS;
const MIN_LOOKUP_DELAY_MS = MINUTE_MS;
const MAX_LOOKUP_DELAY_MS = 24 * HOUR_MS;

const SETTLED: StepResult = { changes: { reviewReason: null }, nextAttemptAt: null };

export function buildRefundRequest(topUp: TopUpRow): RefundRequest {
  return { id: getRefundId(topUp), paymentId: topUp.paymentId, amountCents: topUp.capturedCents };
}

async function refundCapture(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  const refund = await context.paymentGateway.createRefund(buildRefundRequest(topUp));
  const now = context.clock.now();
  if (refund.status === 'succeeded') return createRefundedResult(now);
  const reviewReason = refund.status === 'pending' ? null : 'refund_failed';
  return createRetryResult(topUp, now, { reviewReason });
}

/** A declined payment, or one that the gateway had not yet received, can still be captured. */
async function detectLateCapture(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  let payment = await context.paymentGateway.getPayment(topUp.paymentId);
  if (payment?.status === 'awaiting_payer') {
    payment = await context.paymentGateway.cancelPayment(topUp.paymentId);
  }

  const now = context.clock.now();
  switch (payment?.status) {
    case 'captured':
      if (payment.capturedCents === 0) return SETTLED;
      return { changes: { capturedCents: payment.capturedCents, paidAt: now }, nextAttemptAt: now };
    case 'cancelled':
      return SETTLED;
    case 'awaiting_payer':
    case 'processing':
      return createRetryResult(topUp, now);
    case 'unrecognized':
      return createRetryResult(topUp, now, { reviewReason: 'payment_status_unrecognized' });
    default: {
      const ageMs = now.getTime() - (topUp.failedAt ?? now).getTime();
      if (ageMs >= LATE_CAPTURE_WINDOW_MS) return SETTLED;
      const delayMs = Math.min(Math.max(ageMs, MIN_LOOKUP_DELAY_MS), MAX_LOOKUP_DELAY_MS);
      return { changes: { reviewReason: null }, nextAttemptAt: addDuration(now, delayMs) };
    }
  }
}

/** The step for `failed`: returns to the payer whatever was, or later is, captured. */
export async function runRefundStep(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  if (topUp.amountCents === 0) return SETTLED;
  return topUp.capturedCents > 0
    ? refundCapture(context, topUp)
    : detectLateCapture(context, topUp);
}
