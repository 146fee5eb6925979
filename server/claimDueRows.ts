import { sql, type AnyColumn, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from './db/database';
import { addDuration, MINUTE_MS } from './time';

const MAX_DELAY_MS = 15 * MINUTE_MS;

interface Queue<Table extends keyof Tables> {
  /** It must have a `createdAt` column. */
  table: Table;
  keyColumn: AnyColumn<Tables, Table>;
  dueColumn: AnyColumn<Tables, Table>;
  filter?: RawBuilder<unknown>;
  limit: number;
  minDelayMs: number;
}

/**
 * Claims due rows by scheduling their next attempt, so a failure or a crash needs no further write.
 * The delay is half the row's age, between `minDelayMs` and `MAX_DELAY_MS`, which gives exponential
 * back-off with no attempt counter.
 */
export async function claimDueRows<Table extends keyof Tables>(
  db: Database,
  now: Date,
  queue: Queue<Table>,
): Promise<Selectable<Tables[Table]>[]> {
  const table = sql.table(queue.table);
  const key = sql.ref(queue.keyColumn);
  const dueAt = sql.ref(queue.dueColumn);
  const backOffEnd = sql`${now}::timestamptz + (${now}::timestamptz - created_at) / 2`;
  const earliest = addDuration(now, queue.minDelayMs);
  const latest = addDuration(now, MAX_DELAY_MS);
  const { rows } = await sql<Selectable<Tables[Table]>>`
    UPDATE ${table} SET ${dueAt} = least(greatest(${backOffEnd}, ${earliest}), ${latest})
    WHERE ${key} = ANY(ARRAY(
      SELECT ${key} FROM ${table} WHERE ${dueAt} <= ${now} AND ${queue.filter ?? sql`true`}
      ORDER BY ${dueAt} LIMIT ${sql.lit(queue.limit)} FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING *
  `.execute(db);
  return rows;
}
