import { sql } from 'kysely';
import { pauseRuleOfFailedTopUp } from '../auto-recharge/pauseRules';
import { lockCard } from '../cards/cardRows';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { TopUpChanges, TopUpRow } from '../db/tables/topUps';
import { storePaymentMethod } from '../payment-methods/paymentMethods';
import { getLeaseExpiry } from './schedule';
import type { StepResult } from './step';
import { notifyPayer } from './topUpNotices';

/** The lease expired and another run took it. That run repeats the step, which is idempotent. */
export class LeaseLostError extends Error {}

/** Writes state and schedule together. The lease is kept while another step is due at once. */
function updateLeasedRow(
  db: Database,
  topUp: TopUpRow,
  { changes, nextAttemptAt }: StepResult,
  now: Date,
): Promise<TopUpRow> {
  const isFinal = changes.state === 'applied' || changes.state === 'refunded';
  const isDue = nextAttemptAt !== null && nextAttemptAt <= now;
  const continues = sql`(${isDue} OR (is_recheck_requested AND NOT ${isFinal}))`;
  return db
    .updateTable('topUps')
    .set({
      ...changes,
      nextAttemptAt: sql`CASE WHEN ${continues} THEN ${now}::timestamptz ELSE ${nextAttemptAt} END`,
      leaseExpiresAt: sql`CASE WHEN ${continues} THEN ${getLeaseExpiry(now)}::timestamptz END`,
      isRecheckRequested: false,
    })
    .where('id', '=', topUp.id)
    .where('state', '=', topUp.state)
    .where('leaseNumber', '=', topUp.leaseNumber)
    .returningAll()
    .executeTakeFirstOrThrow(() => new LeaseLostError(`lease of top-up ${topUp.id} was lost`));
}

async function issueReceipt(context: ServerContext, trx: Database): Promise<TopUpChanges> {
  const { lastNumber } = await trx
    .updateTable('receiptCounter')
    .set((eb) => ({ lastNumber: eb('lastNumber', '+', 1) }))
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return {
    receiptNumber: lastNumber,
    receiptIssuer: JSON.stringify(context.settings.receiptIssuer),
  };
}

async function recordWalletCapture(trx: Database, topUp: TopUpRow, now: Date): Promise<void> {
  if (topUp.channel === 'auto') {
    // The 24 h interval restarts at the capture, which an outage can delay by days.
    await trx
      .updateTable('cards')
      .set({ lastAutoRechargeAt: now })
      .where('number', '=', topUp.cardNumber)
      .execute();
  } else {
    await trx
      .updateTable('cardLinks')
      .set({ lastTopUpCents: topUp.amountCents })
      .where('id', '=', topUp.linkId)
      .execute();
  }
}

async function applyTransitionEffects(trx: Database, topUp: TopUpRow, now: Date): Promise<void> {
  const { state, channel, failureReason } = topUp;
  if (state === 'paid' && channel === 'auto') {
    await notifyPayer(trx, topUp, { kind: 'auto_charge_made' }, now);
  } else if (state === 'applied' && channel !== 'nfc') {
    await notifyPayer(trx, topUp, { kind: 'top_up_applied' }, now);
  } else if (state === 'refunded' && failureReason) {
    await notifyPayer(trx, topUp, { kind: 'top_up_refunded', reason: failureReason }, now);
  } else if (state === 'failed' && channel === 'auto') {
    await pauseRuleOfFailedTopUp(trx, topUp, now);
  }
}

/**
 * The only writer of a top-up's state. A transition commits together with its receipt number and
 * notices. Rows are locked in the order user, card, link, top-up, as everywhere else.
 */
export async function commitStep(
  context: ServerContext,
  topUp: TopUpRow,
  result: StepResult,
  writeAuditRecord?: (trx: Database) => Promise<unknown>,
): Promise<TopUpRow> {
  const now = context.clock.now();
  const { state = topUp.state, capturedCents } = result.changes;
  const isCapture = capturedCents !== undefined;
  const hasTransitionEffects = state !== topUp.state && state !== 'pending_card';
  if (!isCapture && !hasTransitionEffects && !writeAuditRecord) {
    return updateLeasedRow(context.db, topUp, result, now);
  }

  return context.db.transaction().execute(async (trx) => {
    if (result.savedMethod) await storePaymentMethod(trx, topUp.userId, result.savedMethod, now);
    if (topUp.channel === 'auto') await lockCard(trx, topUp.cardNumber);
    if (isCapture && topUp.kind === 'wallet') await recordWalletCapture(trx, topUp, now);
    const receipt = isCapture ? await issueReceipt(context, trx) : {};
    const changes = { ...result.changes, ...receipt };
    const updated = await updateLeasedRow(trx, topUp, { ...result, changes }, now);
    if (hasTransitionEffects) await applyTransitionEffects(trx, updated, now);
    await writeAuditRecord?.(trx);
    return updated;
  });
}
