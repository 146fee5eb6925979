import type { Passkey, PasskeyExchange, SignIn } from '../../../domain/schemas/auth';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { PasskeyRow } from '../../db/tables/accounts';
import { createNotFoundError } from '../../http/apiError';
import { createSession } from '../sessions';
import { createPasskeyError, redeemHandoffCode } from './flows';

function toPasskey(row: PasskeyRow): Passkey {
  return {
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
    isSynced: row.isSynced,
  };
}

export async function signInWithPasskey(
  context: ServerContext,
  exchange: PasskeyExchange,
): Promise<SignIn> {
  const { userId } = await redeemHandoffCode(context, 'authentication', exchange);
  return context.db.transaction().execute((trx) => createSession(trx, userId, context.clock.now()));
}

/** Only this step stores a passkey, so a leaked page URL can't add one to the account. */
export async function confirmPasskey(
  context: ServerContext,
  callerId: string,
  exchange: PasskeyExchange,
): Promise<Passkey> {
  const { userId, credential } = await redeemHandoffCode(context, 'registration', exchange);
  if (userId !== callerId || !credential) throw createPasskeyError();
  const row = await context.db
    .insertInto('passkeys')
    .values({ ...credential, userId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(createPasskeyError);
  return toPasskey(row);
}

/** Oldest first. */
export async function listPasskeys(db: Database, userId: string): Promise<Passkey[]> {
  const rows = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(toPasskey);
}

export async function deletePasskey(db: Database, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('passkeys')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
