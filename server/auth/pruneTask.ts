import { sql, type AnyColumn } from 'kysely';
import type { WorkerTask } from '../context';
import type { Database, Tables } from '../db/database';
import { MINUTE_MS } from '../time';
import { endSession } from './sessions';

const BATCH_SIZE = 1000;

/** Returns whether any row was deleted. */
async function deleteExpiredRows<Table extends keyof Tables>(
  db: Database,
  tableName: Table,
  expiryColumn: AnyColumn<Tables, Table>,
  now: Date | number,
): Promise<boolean> {
  const table = sql.table(tableName);
  const expiry = sql.ref(expiryColumn);
  // DELETE has no LIMIT, and ctid addresses a row whatever the primary key of its table is.
  const { numAffectedRows = 0n } = await sql`
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${expiry} <= ${now} ORDER BY ${expiry}
      LIMIT ${sql.lit(BATCH_SIZE)} FOR UPDATE SKIP LOCKED
    ))
  `.execute(db);
  return numAffectedRows > 0n;
}

async function endIdleSessions(db: Database, now: Date): Promise<boolean> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const session of sessions) await endSession(db, session);
  return sessions.length > 0;
}

export const authPruneTask: WorkerTask = {
  name: 'auth-prune',
  intervalMs: MINUTE_MS,
  async run({ db, clock }) {
    const now = clock.now();
    const outcomes = [
      await deleteExpiredRows(db, 'signInCodes', 'expiresAt', now),
      await deleteExpiredRows(db, 'accessTokens', 'expiresAt', now),
      await deleteExpiredRows(db, 'passkeyFlows', 'expiresAt', now),
      // Rate limits run on the system clock.
      await deleteExpiredRows(db, 'rateLimits', 'expire', Date.now()),
      await endIdleSessions(db, now),
    ];
    return outcomes.includes(true);
  },
};
