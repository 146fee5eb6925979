import { sql, type RawBuilder } from 'kysely';
import { addDuration, MINUTE_MS } from './time';

const MAX_DELAY_MS = 15 * MINUTE_MS;

/**
 * SQL for the next attempt on a row that has a `created_at`. The delay is half the row's age, within
 * `minDelayMs` and 15 minutes, which gives exponential back-off with no attempt counter.
 */
export function buildNextAttemptSql(now: Date, minDelayMs: number): RawBuilder<Date> {
  const proportional = sql`${now}::timestamptz + (${now}::timestamptz - created_at) / 2`;
  const earliest = addDuration(now, minDelayMs);
  const latest = addDuration(now, MAX_DELAY_MS);
  return sql`least(greatest(${proportional}, ${earliest}), ${latest})`;
}
