import type { Language } from '../../domain/limits';
import type { User } from '../../domain/schemas/account';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { ApiError } from '../http/apiError';

/** The account was deleted after the request was authenticated. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized');
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    notifyAutoRecharge: row.notifyAutoRecharge,
    notifyService: row.notifyService,
    pushToken: row.pushToken,
    language: row.language,
  };
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
  return toUser(row);
}

/** Serialises changes to an account until the transaction ends. Returns whether it exists. */
export async function lockUser(trx: Database, userId: string): Promise<boolean> {
  const row = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns the id of the account of `email`. An existing account keeps its language. */
export async function upsertUser(
  db: Database,
  email: string,
  language: Language,
  now: Date,
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, language, createdAt: now })
    // DO NOTHING would return no row for an existing account.
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet((eb) => ({ language: eb.ref('users.language') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Partial<Omit<UserRow, 'id' | 'email' | 'createdAt'>>,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getUser(db, userId);
  const row = await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createDeletedAccountError);
  return toUser(row);
}
