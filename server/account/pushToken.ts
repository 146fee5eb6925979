import { sql } from 'kysely';
import type { User } from '../../domain/schemas/account';
import type { Database } from '../db/database';
import type { Caller } from '../http/api';
import { ApiError } from '../http/apiError';
import { updateUser } from './users';

/** Takes `pushToken` from any account that has it: a device shows one account's notices. */
async function releasePushToken(trx: Database, pushToken: string): Promise<void> {
  // Serialises registrations of one token, which may have no row to lock yet.
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`.execute(trx);
  await trx
    .updateTable('users')
    .set({ pushToken: null, pushSessionId: null })
    .where('pushToken', '=', pushToken)
    .execute();
}

export function setPushToken(
  db: Database,
  caller: Caller,
  pushToken: string | null,
): Promise<User> {
  return db.transaction().execute(async (trx) => {
    if (pushToken !== null) await releasePushToken(trx, pushToken);
    const pushSessionId = pushToken === null ? null : caller.sessionId;
    const user = await updateUser(trx, caller.userId, { pushToken, pushSessionId });
    // A sign-out that overtook this request would otherwise leave the token in place for good.
    await trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .executeTakeFirstOrThrow(() => new ApiError('unauthorized'));
    return user;
  });
}
