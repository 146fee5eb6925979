import type { Pool } from 'pg';
import type { Clock } from '../server/time';

export interface DevClock extends Clock {
  advance(durationMs: number): Promise<void>;
}

/** Real time plus an offset, which is stored so that a restart does not move time backwards. */
export async function createDevClock(pool: Pool): Promise<DevClock> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev_clock;
    CREATE TABLE IF NOT EXISTS dev_clock.state AS SELECT 0::bigint AS offset_ms;
  `);
  let offsetMs = 0;

  async function advance(durationMs: number): Promise<void> {
    const { rows } = await pool.query<{ offset_ms: number }>(
      'UPDATE dev_clock.state SET offset_ms = offset_ms + $1 RETURNING offset_ms',
      [Math.round(durationMs)],
    );
    offsetMs = Math.max(offsetMs, ...rows.map((row) => row.offset_ms));
  }

  await advance(0);
  return { now: () => new Date(Date.now() + offsetMs), advance };
}
