import { sql } from 'kysely';
import type { WorkerTask } from '../context';
import type { Database } from '../db/database';
import type { OperatorEvent } from '../gateways/cardSystem';
import { enqueueServiceNotice } from '../notices/serviceNotices';
import { SECOND_MS } from '../time';
import { requestRecheck } from '../topups/schedule';

const EVENT_PAGE_SIZE = 500;

/** The sweep then reads the current snapshot, so a backlog of events never fires a rule. */
async function scheduleCardSyncs(db: Database, events: OperatorEvent[], now: Date): Promise<void> {
  const changes = events.filter((event) => event.type === 'card_changed');
  if (changes.length === 0) return;
  const cardNumbers = changes.map((change) => change.cardNumber);
  const versions = changes.map((change) => change.version);
  await sql`
    WITH announced AS (
      SELECT number, max(version) AS version
      FROM unnest(${cardNumbers}::text[], ${versions}::bigint[]) AS event (number, version)
      GROUP BY number
    ), locked AS (
      SELECT number, announced.version FROM cards JOIN announced USING (number)
      ORDER BY number FOR NO KEY UPDATE OF cards
    )
    UPDATE cards
    SET announced_version = greatest(announced_version, locked.version),
      next_sync_at = least(next_sync_at, ${now})
    FROM locked WHERE cards.number = locked.number
  `.execute(db);
}

async function applyEvents(db: Database, events: OperatorEvent[], now: Date): Promise<void> {
  await scheduleCardSyncs(db, events, now);
  const orderIds = events.flatMap((event) => (event.type === 'order_changed' ? event.orderId : []));
  if (orderIds.length > 0) await requestRecheck(db, 'id', orderIds, now);
  for (const event of events) {
    if (event.type === 'service_notice') await enqueueServiceNotice(db, event, now);
  }
}

/** Applying an event is idempotent, so a page may be applied twice before its cursor is stored. */
export const eventFeedTask: WorkerTask = {
  name: 'read-event-feed',
  intervalMs: 2 * SECOND_MS,
  async run({ cardSystem, clock, db }) {
    const { eventCursor } = await db
      .selectFrom('systemState')
      .select('eventCursor')
      .executeTakeFirstOrThrow();
    const page = await cardSystem.listEvents(eventCursor, EVENT_PAGE_SIZE);
    if (page.cursor === eventCursor) return false;

    await applyEvents(db, page.events, clock.now());
    await db
      .updateTable('systemState')
      .set({ eventCursor: page.cursor })
      .where('eventCursor', 'is not distinct from', eventCursor)
      .execute();
    return page.events.length > 0;
  },
};
