import { findActiveLink, lockCard } from '../cards/cardRows';
import { recordVerifiedRead } from '../cards/holder';
import type { Database } from '../db/database';
import { addDuration, MINUTE_MS } from '../time';

/** The time between tapping a card and confirming its link in which the read counts as proof. */
const PROOF_LIFETIME_MS = 15 * MINUTE_MS;

/** Records the verdict of a session once: a replayed step cannot undo a later revocation. */
export function storeVerifiedRead(
  db: Database,
  session: { id: string; userId: string },
  cardNumber: string,
  now: Date,
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('nfcSessions')
      .set({ verifiedCardNumber: cardNumber })
      .where('id', '=', session.id)
      .where('verifiedCardNumber', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    if (!(await findActiveLink(trx, session.userId, cardNumber))) return;

    await lockCard(trx, cardNumber);
    const link = await findActiveLink(trx, session.userId, cardNumber);
    if (link) await recordVerifiedRead(trx, link, now);
  });
}

export async function hasRecentVerifiedRead(
  db: Database,
  userId: string,
  cardNumber: string,
  now: Date,
): Promise<boolean> {
  const session = await db
    .selectFrom('nfcSessions')
    .select('id')
    .where('userId', '=', userId)
    .where('verifiedCardNumber', '=', cardNumber)
    .where('createdAt', '>', addDuration(now, -PROOF_LIFETIME_MS))
    .executeTakeFirst();
  return session !== undefined;
}
