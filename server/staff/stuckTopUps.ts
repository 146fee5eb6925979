import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { TopUpRow } from '../db/tables/topUps';
import { addDuration, DAY_MS, HOUR_MS } from '../time';

/** Each limit is well past the time in which the server ends that state by itself. */
const MAX_STEP_DURATION_MS = HOUR_MS;
const MAX_REFUND_DURATION_MS = DAY_MS;
const MAX_BUS_WAIT_MS = 31 * DAY_MS;

export interface StuckTopUp extends TopUpRow {
  stuckReason: string;
}

/** Why a row of `top_ups` needs staff at `now`, or NULL. */
function selectStuckReason(now: Date): RawBuilder<string | null> {
  const stepCutoff = addDuration(now, -MAX_STEP_DURATION_MS);
  const refundCutoff = addDuration(now, -MAX_REFUND_DURATION_MS);
  const busCutoff = addDuration(now, -MAX_BUS_WAIT_MS);
  return sql`CASE
    WHEN review_reason IS NOT NULL THEN review_reason
    WHEN next_attempt_at < ${stepCutoff} THEN 'worker_overdue'
    WHEN in_doubt_since IS NOT NULL THEN NULL
    WHEN state = 'pending_payment' AND created_at < ${stepCutoff} THEN 'payment_overdue'
    WHEN state = 'paid' AND coalesce(paid_at, created_at) < ${stepCutoff} THEN 'order_overdue'
    WHEN state = 'pending_card' AND (cancel_requested_at < ${stepCutoff} OR ordered_at < ${busCutoff})
      THEN 'cancellation_overdue'
    WHEN state = 'failed' AND captured_cents > 0 AND greatest(failed_at, paid_at) < ${refundCutoff}
      THEN 'refund_overdue'
  END`;
}

/** Both halves have a partial index, so settled top-ups are never scanned. */
const IS_UNFINISHED = sql<boolean>`(next_attempt_at IS NOT NULL OR review_reason IS NOT NULL)`;

/** A condition on `top_ups`: the server has not finished the row in its normal time. */
export function matchStuckTopUps(now: Date): RawBuilder<boolean> {
  return sql`(${IS_UNFINISHED} AND ${selectStuckReason(now)} IS NOT NULL)`;
}

/** Oldest first. It includes each NFC write in doubt, also before that counts as stuck. */
export function listStuckTopUps(db: Database, now: Date): Promise<StuckTopUp[]> {
  return db
    .selectFrom('topUps')
    .selectAll()
    .select(sql<string>`coalesce(${selectStuckReason(now)}, 'nfc_awaiting_card')`.as('stuckReason'))
    .where(IS_UNFINISHED)
    .where((eb) => eb.or([matchStuckTopUps(now), eb('inDoubtSince', 'is not', null)]))
    .orderBy('sequence')
    .execute();
}
