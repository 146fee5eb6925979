import { sql, type Expression } from 'kysely';
import type { CardFacts } from '../../domain/schemas/cards';
import type { Database } from '../db/database';
import { matchAny } from '../db/expressions';
import type { CardLinkRow, CardRow } from '../db/tables/cards';
import type { CardSnapshot } from '../gateways/cardSystem';
import { createNotFoundError } from '../http/apiError';

export interface LinkedCard {
  card: CardRow;
  link: CardLinkRow;
}

export function toCardFacts({ version, openOrderIds, ...facts }: CardSnapshot): CardFacts {
  return facts;
}

/** Skips a card whose stored version is newer, and one that no account has ever linked. */
export async function storeSnapshots(
  db: Database,
  snapshots: CardSnapshot[],
  now: Date,
): Promise<void> {
  const numbers = snapshots.map((snapshot) => snapshot.number);
  const versions = snapshots.map((snapshot) => snapshot.version);
  const facts = snapshots.map((snapshot) => JSON.stringify(toCardFacts(snapshot)));
  await sql`
    WITH locked AS (
      SELECT snapshot.*
      FROM unnest(${numbers}::text[], ${versions}::bigint[], ${facts}::json[])
        AS snapshot (number, version, facts)
      JOIN cards USING (number)
      ORDER BY number FOR NO KEY UPDATE OF cards
    )
    UPDATE cards SET version = locked.version, facts = locked.facts, synced_at = ${now}
    FROM locked WHERE cards.number = locked.number AND cards.version <= locked.version
  `.execute(db);
}

/** Serializes all changes to the links, rules and new top-ups of one physical card. */
export function lockCard(trx: Database, cardNumber: string | Expression<string>): Promise<CardRow> {
  return trx
    .selectFrom('cards')
    .selectAll()
    .where('number', '=', cardNumber)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** As `lockCard`, in ascending order of number. */
export function lockCards(trx: Database, cardNumbers: string[]): Promise<CardRow[]> {
  return trx
    .selectFrom('cards')
    .selectAll()
    .where('number', '=', matchAny(cardNumbers))
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
}

export async function updateCard(
  db: Database,
  cardNumber: string,
  changes: Partial<Omit<CardRow, 'facts'>>,
): Promise<void> {
  await db.updateTable('cards').set(changes).where('number', '=', cardNumber).execute();
}

export async function updateLink(
  db: Database,
  linkId: string,
  changes: Partial<CardLinkRow>,
): Promise<void> {
  await db.updateTable('cardLinks').set(changes).where('id', '=', linkId).execute();
}

export function getActiveLink(db: Database, userId: string, linkId: string): Promise<CardLinkRow> {
  return db
    .selectFrom('cardLinks')
    .selectAll()
    .where('id', '=', linkId)
    .where('userId', '=', userId)
    .where('unlinkedAt', 'is', null)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function findActiveLink(
  db: Database,
  userId: string,
  cardNumber: string,
): Promise<CardLinkRow | undefined> {
  return db
    .selectFrom('cardLinks')
    .selectAll()
    .where('userId', '=', userId)
    .where('cardNumber', '=', cardNumber)
    .where('unlinkedAt', 'is', null)
    .executeTakeFirst();
}

/** Throws `not_found` unless `linkId` is, or once was, a card of `userId`. */
export async function assertLinkExists(
  db: Database,
  userId: string,
  linkId: string,
): Promise<void> {
  await db
    .selectFrom('cardLinks')
    .select('id')
    .where('id', '=', linkId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Oldest first. */
export function listActiveLinks(db: Database, ...cardNumbers: string[]): Promise<CardLinkRow[]> {
  return db
    .selectFrom('cardLinks')
    .selectAll()
    .where('cardNumber', '=', matchAny(cardNumbers))
    .where('unlinkedAt', 'is', null)
    .orderBy('sequence')
    .execute();
}

/** Locks the card of a link, and reads the link afterwards, so that it cannot be stale. */
export async function lockLinkedCard(
  trx: Database,
  userId: string,
  linkId: string,
): Promise<LinkedCard> {
  const cardNumber = trx
    .selectFrom('cardLinks')
    .select('cardNumber')
    .where('id', '=', linkId)
    .where('userId', '=', userId);
  const card = await lockCard(trx, cardNumber.$asScalar());
  return { card, link: await getActiveLink(trx, userId, linkId) };
}

/** In ascending order, which is the order for locking several cards. */
export async function listLinkedCardNumbers(db: Database, userId: string): Promise<string[]> {
  const links = await db
    .selectFrom('cardLinks')
    .select('cardNumber')
    .where('userId', '=', userId)
    .where('unlinkedAt', 'is', null)
    .orderBy('cardNumber')
    .execute();
  return links.map((link) => link.cardNumber);
}
