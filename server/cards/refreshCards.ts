import { sql } from 'kysely';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { isOpenTopUp, matchAny } from '../db/expressions';
import type { CardSnapshot } from '../gateways/cardSystem';
import { advanceTopUp } from '../topups/advanceTopUp';
import { storeSnapshots } from './cardRows';

async function markCardUnknown(db: Database, cardNumber: string): Promise<void> {
  await db
    .updateTable('cards')
    .set({ facts: sql`(facts::jsonb || '{"status": "unknown"}')::json` })
    .where('number', '=', cardNumber)
    .execute();
}

/** Lists the top-ups whose order has ended, is in doubt or must be cancelled, by `snapshots`. */
async function listOutdatedTopUpIds(db: Database, snapshots: CardSnapshot[]): Promise<string[]> {
  const waitingOrderIds = new Set(
    snapshots.flatMap((snapshot) => (snapshot.status === 'blocked' ? [] : snapshot.openOrderIds)),
  );
  const topUps = await db
    .selectFrom('topUps')
    .select(['id', 'inDoubtSince'])
    .where('cardNumber', '=', matchAny(snapshots.map((snapshot) => snapshot.number)))
    .where(isOpenTopUp)
    .where('orderedAt', 'is not', null)
    .orderBy('sequence')
    .execute();
  return topUps
    .filter((topUp) => topUp.inDoubtSince !== null || !waitingOrderIds.has(topUp.id))
    .map((topUp) => topUp.id);
}

/** Stores snapshots and updates their top-ups, so that no amount is both loaded and pending. */
export async function applySnapshots(
  context: ServerContext,
  snapshots: CardSnapshot[],
): Promise<void> {
  const { clock, db, settings } = context;
  const options = { concurrency: settings.workerConcurrency };
  await storeSnapshots(db, snapshots, clock.now());
  await pMap(await listOutdatedTopUpIds(db, snapshots), (id) => advanceTopUp(context, id), options);
}

/** Reads cards from the card system and stores them. */
export async function refreshCards(context: ServerContext, cardNumbers: string[]): Promise<void> {
  const snapshots = await context.cardSystem.getCards(cardNumbers);
  await applySnapshots(context, snapshots);
  const knownNumbers = new Set(snapshots.map((snapshot) => snapshot.number));
  for (const cardNumber of cardNumbers) {
    if (!knownNumbers.has(cardNumber)) await markCardUnknown(context.db, cardNumber);
  }
}
