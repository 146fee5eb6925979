import { CURRENCY } from '../../domain/limits';
import type { FailureReason } from '../../domain/schemas/topUps';
import { isAutoChargeSuspended } from '../auto-recharge/ruleQueries';
import type { ServerContext } from '../context';
import type { TopUpRow } from '../db/tables/topUps';
import type { Payment } from '../gateways/paymentGateway';
import { buildGatewayReturnUrl } from '../http/returnUrl';
import { addDuration, getEarliest, MINUTE_MS } from '../time';
import { createFailureResult, createRetryResult, getRetryTime, type StepResult } from './step';

const CHECKOUT_TIMEOUT_MS = 15 * MINUTE_MS;

function getCheckoutDeadline(topUp: TopUpRow): Date {
  return addDuration(topUp.createdAt, CHECKOUT_TIMEOUT_MS);
}

function getCancelReason(topUp: TopUpRow, now: Date): FailureReason | null {
  if (topUp.cancelRequestedAt) return 'cancelled';
  const isExpired = topUp.channel !== 'auto' && now >= getCheckoutDeadline(topUp);
  return isExpired ? 'checkout_expired' : null;
}

function addTopUpId(returnUrl: string, topUpId: string): string {
  const url = new URL(returnUrl);
  url.searchParams.set('topUpId', topUpId);
  return url.href;
}

async function createOrGetPayment(
  context: ServerContext,
  topUp: TopUpRow,
): Promise<Payment | null> {
  const { paymentOptions: options, userId } = topUp;
  const isOffSession = topUp.channel === 'auto';
  const isOnHold = isOffSession && (await isAutoChargeSuspended(context.db));
  if (topUp.isPaymentCreated || isOnHold || !options || !userId) {
    return context.paymentGateway.getPayment(topUp.paymentId);
  }
  const appUrl = options.returnUrl && addTopUpId(options.returnUrl, topUp.id);
  return context.paymentGateway.createPayment({
    id: topUp.paymentId,
    amountCents: topUp.amountCents,
    customerId: userId,
    description: `Saldika ${topUp.reference}`,
    language: options.language,
    returnUrl: buildGatewayReturnUrl(context.settings, appUrl),
    gatewayMethodId: options.gatewayMethodId,
    shouldSaveMethod: options.shouldSaveMethod,
    isOffSession,
  });
}

function interpretCapture(topUp: TopUpRow, payment: Payment, now: Date): StepResult {
  if (payment.capturedCents !== topUp.amountCents || payment.currency !== CURRENCY) {
    return createRetryResult(topUp, now, { checkoutUrl: null, reviewReason: 'capture_mismatch' });
  }
  return {
    changes: {
      state: 'paid',
      paidAt: now,
      capturedCents: payment.capturedCents,
      checkoutUrl: null,
      reviewReason: null,
      // A payment that wins the race against its cancellation is delivered.
      cancelRequestedAt: null,
    },
    nextAttemptAt: now,
    // For a deleted account, storing the method queues its deletion at the gateway.
    savedMethod:
      topUp.paymentOptions?.shouldSaveMethod || !topUp.userId ? payment.savedMethod : null,
  };
}

function interpretPayment(
  topUp: TopUpRow,
  payment: Payment,
  cancelReason: FailureReason | null,
  now: Date,
): StepResult {
  switch (payment.status) {
    case 'captured':
      return interpretCapture(topUp, payment, now);
    case 'declined':
      return createFailureResult(topUp.cancelRequestedAt ? 'cancelled' : 'payment_declined', now);
    case 'cancelled': {
      const defaultReason =
        topUp.channel === 'auto' ? 'authentication_required' : 'checkout_expired';
      return createFailureResult(cancelReason ?? defaultReason, now);
    }
    case 'awaiting_payer': {
      const deadline = getCheckoutDeadline(topUp);
      const retryTime = getRetryTime(topUp, now);
      return {
        changes: { checkoutUrl: payment.checkoutUrl ?? topUp.checkoutUrl, reviewReason: null },
        nextAttemptAt: deadline > now ? getEarliest(retryTime, deadline) : retryTime,
      };
    }
    case 'processing':
      return createRetryResult(topUp, now, { checkoutUrl: null, reviewReason: null });
    case 'unrecognized':
      return createRetryResult(topUp, now, {
        checkoutUrl: null,
        reviewReason: 'payment_status_unrecognized',
      });
  }
}

/** The step for `pending_payment`: obtains the verdict of the gateway. */
export async function runPaymentStep(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  const { clock, paymentGateway } = context;
  const cancelReason = getCancelReason(topUp, clock.now());
  if (topUp.amountCents === 0) {
    return cancelReason
      ? createFailureResult(cancelReason, clock.now())
      : { changes: { state: 'paid' }, nextAttemptAt: clock.now() };
  }

  let payment = cancelReason
    ? await paymentGateway.cancelPayment(topUp.paymentId)
    : await createOrGetPayment(context, topUp);
  if (payment?.status === 'awaiting_payer' && topUp.channel === 'auto') {
    // The bank demands authentication, and no payer is present to give it.
    payment = await paymentGateway.cancelPayment(topUp.paymentId);
  }

  const now = clock.now();
  if (!payment) {
    return cancelReason ? createFailureResult(cancelReason, now) : createRetryResult(topUp, now);
  }
  const result = interpretPayment(topUp, payment, cancelReason, now);
  return { ...result, changes: { ...result.changes, isPaymentCreated: true } };
}
