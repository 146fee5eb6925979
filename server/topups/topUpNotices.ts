import type { FailureReason } from '../../domain/schemas/topUps';
import type { Database } from '../db/database';
import type { TopUpRow } from '../db/tables/topUps';
import { createNotice } from '../notices/createNotice';

type TopUpEvent =
  | { kind: 'auto_charge_made' | 'top_up_applied' | 'top_up_uncollected' }
  | { kind: 'top_up_refunded'; reason: FailureReason };

/** Creates at most one notice of each kind for a top-up, and none for a deleted account. */
export async function notifyPayer(
  db: Database,
  topUp: TopUpRow,
  event: TopUpEvent,
  now: Date,
): Promise<void> {
  const { id, userId, linkId, amountCents, passName } = topUp;
  if (!userId) return;
  const content = { ...event, amountCents, passName, isAutomatic: topUp.channel === 'auto' };
  const eventKey = `${event.kind}:${id}`;
  await createNotice(db, { userId, content, eventKey, linkId, topUpId: id }, now);
}
