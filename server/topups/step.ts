import type { FailureReason } from '../../domain/schemas/topUps';
import type { TopUpChanges, TopUpRow } from '../db/tables/topUps';
import type { SavedMethod } from '../gateways/paymentGateway';
import { addDuration, MINUTE_MS, SECOND_MS } from '../time';

const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** What one step learned from an external service. `commitStep` writes it. */
export interface StepResult {
  changes: TopUpChanges;
  /** null when no work remains. */
  nextAttemptAt: Date | null;
  savedMethod?: SavedMethod | null;
}

/** Exponential back-off with no counter: the delay is a quarter of the time spent in the state. */
export function getRetryTime(topUp: TopUpRow, now: Date): Date {
  const stateStart = topUp.failedAt ?? topUp.cancelRequestedAt ?? topUp.paidAt ?? topUp.createdAt;
  const delayMs = (now.getTime() - stateStart.getTime()) / 4;
  return addDuration(now, Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS));
}

export function createRetryResult(
  topUp: TopUpRow,
  now: Date,
  changes: TopUpChanges = {},
): StepResult {
  return { changes, nextAttemptAt: getRetryTime(topUp, now) };
}

/** The refund step runs next: it returns a capture, or watches for a late one. */
export function createFailureResult(failureReason: FailureReason, now: Date): StepResult {
  return {
    changes: {
      state: 'failed',
      failureReason,
      failedAt: now,
      checkoutUrl: null,
      inDoubtSince: null,
      reviewReason: null,
    },
    nextAttemptAt: now,
  };
}

export function createAppliedResult(appliedAt: Date, changes: TopUpChanges = {}): StepResult {
  return {
    changes: {
      ...changes,
      state: 'applied',
      appliedAt,
      cancelRequestedAt: null,
      inDoubtSince: null,
      reviewReason: null,
    },
    nextAttemptAt: null,
  };
}

export function createRefundedResult(now: Date): StepResult {
  return {
    changes: { state: 'refunded', refundedAt: now, reviewReason: null },
    nextAttemptAt: null,
  };
}
