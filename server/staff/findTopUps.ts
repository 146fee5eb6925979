import { sql, type RawBuilder } from 'kysely';
import { normalizeDigitSequence } from '../../domain/digits';
import { parseEmail } from '../../domain/input';
import { idSchema } from '../../domain/schemas/common';
import type { Database } from '../db/database';
import type { TopUpRow } from '../db/tables/topUps';
import { normalizeReference } from '../topups/topUpSearch';

export interface TopUpWithPayer extends TopUpRow {
  /** null once the account is deleted. */
  email: string | null;
}

function matchReferenceOrId(text: string): RawBuilder<boolean> {
  const id = idSchema.safeParse(text.trim());
  if (id.success) return sql`top_ups.id = ${id.data}`;
  return sql`reference = ${normalizeReference(text).replace(/^.{4}/, '$&-')}`;
}

function matchIdentifier(text: string): RawBuilder<boolean> {
  const email = parseEmail(text);
  if (email.ok) return sql`email = ${email.value}`;
  return sql`
    ${matchReferenceOrId(text)}
    OR card_number = ${normalizeDigitSequence(text)}
    OR payment_id = ${text.trim()}
  `;
}

/** `searchText` is a reference, a card number, an e-mail address, a top-up id or a payment id. */
export function findTopUps(
  db: Database,
  searchText: string,
  limit: number,
): Promise<TopUpWithPayer[]> {
  return db
    .selectFrom('topUps')
    .leftJoin('users', 'users.id', 'topUps.userId')
    .selectAll('topUps')
    .select('users.email')
    .where(matchIdentifier(searchText))
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
}

/** References are random and not unique, so there can be several. */
export async function findTopUpIds(db: Database, referenceOrId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('topUps')
    .select('id')
    .where(matchReferenceOrId(referenceOrId))
    .execute();
  return rows.map(({ id }) => id);
}
