import { sql } from 'kysely';
import type { EventPage, OperatorEvent } from '../../server/gateways/cardSystem';
import { ControlError } from '../stand-in/controlError';
import type { StandInDatabase } from './database';

/**
 * The counter row stays locked until the transaction ends, so positions become visible in order.
 * With a sequence, a reader could pass a position whose transaction commits later.
 */
export async function appendEvents(db: StandInDatabase, events: OperatorEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`
    WITH counter AS (
      UPDATE card_system.event_counter SET last_position = last_position + ${events.length}
      RETURNING last_position - ${events.length} AS previous_position
    )
    INSERT INTO card_system.events (position, event)
    SELECT previous_position + ordinality, value
    FROM counter, json_array_elements(${JSON.stringify(events)}::json) WITH ORDINALITY
  `.execute(db);
}

export async function listEvents(
  db: StandInDatabase,
  cursor: string | null,
  limit: number,
): Promise<EventPage> {
  if (cursor !== null && !/^\d{1,9}$/.test(cursor)) {
    throw new ControlError(422, 'cursor is not a position in the event feed');
  }
  const startPosition = Number(cursor ?? 0);
  const rows = await db
    .selectFrom('card_system.events')
    .select(['position', 'event'])
    .where('position', '>', startPosition)
    .orderBy('position')
    .limit(limit)
    .execute();
  return {
    events: rows.map((row) => row.event),
    cursor: String(rows.at(-1)?.position ?? startPosition),
  };
}
