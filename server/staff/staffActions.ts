import { findActiveLink, lockCard } from '../cards/cardRows';
import { takeOverCard } from '../cards/holder';
import type { Database } from '../db/database';

/** Who makes a change, why and when. */
export interface AuditFields {
  staffName: string;
  reason: string;
  createdAt: Date;
}

/** Stops or resumes all auto-recharge and automatic pass renewal. */
export async function setAutoChargeSuspended(
  db: Database,
  isAutoChargeSuspended: boolean,
  audit: AuditFields,
): Promise<void> {
  const action = isAutoChargeSuspended ? 'auto-recharge:stop' : 'auto-recharge:resume';
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('systemState').set({ isAutoChargeSuspended }).execute();
    await trx
      .insertInto('staffActions')
      .values({ ...audit, action })
      .execute();
  });
}

export async function makeAccountHolder(
  db: Database,
  cardNumber: string,
  email: string,
  audit: AuditFields,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}`));
  const notLinkedError = new Error(`${email} has not linked card ${cardNumber}`);
  if (!(await findActiveLink(db, user.id, cardNumber))) throw notLinkedError;

  await db.transaction().execute(async (trx) => {
    await lockCard(trx, cardNumber);
    // Read again under the lock, as the link may have changed.
    const link = await findActiveLink(trx, user.id, cardNumber);
    if (!link) throw notLinkedError;
    await takeOverCard(trx, link, audit.createdAt);
    // The id and not the address, which must be erased when the account is deleted.
    const action = `set-holder:${user.id}`;
    await trx
      .insertInto('staffActions')
      .values({ ...audit, action, cardNumber })
      .execute();
  });
}

export interface StaffAction extends AuditFields {
  action: string;
  reference: string | null;
  cardNumber: string | null;
}

/** Newest first. With `topUpId`, only the actions on that top-up. */
export function listStaffActions(
  db: Database,
  limit: number,
  topUpId?: string,
): Promise<StaffAction[]> {
  const query = db
    .selectFrom('staffActions')
    .leftJoin('topUps', 'topUps.id', 'staffActions.topUpId')
    .selectAll('staffActions')
    .select('topUps.reference')
    .orderBy('staffActions.id', 'desc')
    .limit(limit);
  return (topUpId ? query.where('topUpId', '=', topUpId) : query).execute();
}
