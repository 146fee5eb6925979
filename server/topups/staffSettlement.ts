import type { ServerContext } from '../context';
import type { TopUpRow } from '../db/tables/topUps';
import { advanceLeasedTopUp } from './advanceTopUp';
import { commitStep } from './commitStep';
import { buildRefundRequest } from './refundStep';
import { leaseTopUp, releaseLease } from './schedule';
import type { StepResult } from './step';
import { createAppliedResult, createFailureResult, createRefundedResult } from './step';

/**
 * - `applied`: staff confirmed that an in-doubt or missing order is on the card.
 * - `refund`: fail the top-up, and refund any capture through the gateway.
 * - `retry-refund`: send a new refund after the gateway failed one.
 * - `refunded`: the gateway failed the refund, and staff repaid the rider by other means.
 */
export const RESOLUTIONS = ['applied', 'refund', 'retry-refund', 'refunded'] as const;

export interface Settlement {
  topUpId: string;
  resolution: (typeof RESOLUTIONS)[number];
  staffName: string;
  reason: string;
}

/** The resolution contradicts the top-up's state, the card system or the gateway. */
class SettlementError extends Error {}

function isAwaitingLoad(topUp: TopUpRow): boolean {
  return topUp.state === 'paid' || topUp.state === 'pending_card';
}

async function resolveAsApplied(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  if (!isAwaitingLoad(topUp) || !topUp.orderedAt) {
    throw new SettlementError(`The top-up is ${topUp.state} and has no open order`);
  }
  const order = await context.cardSystem.getOrder(topUp.id);
  if (order && order.status !== 'in_doubt') {
    throw new SettlementError(`The card system reports the order as ${order.status}, not in doubt`);
  }
  return createAppliedResult(context.clock.now());
}

async function resolveAsFailed(context: ServerContext, topUp: TopUpRow): Promise<StepResult> {
  if (topUp.state === 'failed') throw new SettlementError('The top-up is already failed');
  if (isAwaitingLoad(topUp)) {
    const order = await context.cardSystem.cancelOrder(topUp.id);
    if (order.status === 'loaded') {
      throw new SettlementError('The card system reports the order as loaded');
    }
    // An in-doubt order cannot be cancelled. Only this server can start the load of an NFC order,
    // but any bus loads the others.
    if (order.status === 'in_doubt' && topUp.channel !== 'nfc') {
      throw new SettlementError('The order is in doubt, and a bus could load it after the refund');
    }
  }
  return createFailureResult('staff_decision', context.clock.now());
}

async function assertRefundFailed(context: ServerContext, topUp: TopUpRow): Promise<void> {
  if (topUp.reviewReason !== 'refund_failed') {
    throw new SettlementError('The top-up has no failed refund');
  }
  const { status } = await context.paymentGateway.createRefund(buildRefundRequest(topUp));
  if (status !== 'failed') {
    throw new SettlementError(`The gateway reports the refund as ${status}, not failed`);
  }
}

async function resolveTopUp(
  context: ServerContext,
  topUp: TopUpRow,
  resolution: Settlement['resolution'],
): Promise<StepResult> {
  if (resolution === 'applied') return resolveAsApplied(context, topUp);
  if (resolution === 'refund') return resolveAsFailed(context, topUp);
  await assertRefundFailed(context, topUp);
  const now = context.clock.now();
  if (resolution === 'refunded') return createRefundedResult(now);
  return {
    changes: { refundAttempt: topUp.refundAttempt + 1, reviewReason: null },
    nextAttemptAt: now,
  };
}

/** Applies a staff decision as one step of the top-up, and records it in the same transaction. */
export async function settleTopUp(context: ServerContext, settlement: Settlement): Promise<void> {
  const { clock, db } = context;
  const { topUpId, resolution, staffName, reason } = settlement;
  const topUp = await leaseTopUp(db, topUpId, clock.now());
  if (!topUp) throw new SettlementError('The top-up is final, or a server is advancing it now');

  try {
    const result = await resolveTopUp(context, topUp, resolution);
    const action = `settle:${resolution}`;
    const updated = await commitStep(context, topUp, result, (trx) =>
      trx
        .insertInto('staffActions')
        .values({ staffName, action, reason, topUpId, createdAt: clock.now() })
        .execute(),
    );
    if (updated.leaseExpiresAt) await advanceLeasedTopUp(context, updated);
  } finally {
    await releaseLease(db, topUp, clock.now());
  }
}
