import { sql } from 'kysely';
import type { WorkerTask } from '../context';
import type { Database } from '../db/database';
import { SECOND_MS } from '../time';
import type { NoticeContent } from './noticeContent';

const FAN_OUT_BATCH_SIZE = 1000;
const CONTENT: NoticeContent = { kind: 'operator_message' };

interface ServiceNotice {
  id: string;
  title: string;
  body: string;
}

/** Keeps line feeds and tabs. PostgreSQL can't store U+0000, and the others have no glyph. */
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\n\t])\p{Cc}/gu, '');
}

/** Idempotent by `notice.id`. It writes one row; the worker then fills the inboxes. */
export async function enqueueServiceNotice(
  db: Database,
  notice: ServiceNotice,
  now: Date,
): Promise<void> {
  await db
    .insertInto('serviceNotices')
    .values({
      operatorId: notice.id,
      title: removeControlCharacters(notice.title),
      body: removeControlCharacters(notice.body),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Adds the oldest unfinished service notice to the next batch of inboxes. The rows and the cursor
 * commit together, so each rider gets it exactly once, and no rider's row passes through Node.
 */
async function fanOutBatch(trx: Database, now: Date): Promise<boolean> {
  const notice = await trx
    .selectFrom('serviceNotices')
    .select(['id', 'createdAt', 'fanOutCursor'])
    .where('fanOutCursor', 'is not', null)
    .orderBy('id')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!notice) return false;

  // FOR KEY SHARE leaves out an account that is being deleted, and blocks no other write.
  await sql`
    WITH batch AS (
      SELECT id, created_at, notify_service, push_token FROM users
      WHERE id > ${notice.fanOutCursor} ORDER BY id LIMIT ${sql.lit(FAN_OUT_BATCH_SIZE)}
      FOR KEY SHARE
    ), inserted AS (
      INSERT INTO notices
        (user_id, content, service_notice_id, created_at, next_delivery_at, next_push_at)
      SELECT id, ${JSON.stringify(CONTENT)}, ${notice.id}, ${now},
        CASE WHEN notify_service THEN ${now}::timestamptz END,
        CASE WHEN notify_service AND push_token IS NOT NULL THEN ${now}::timestamptz END
      FROM batch WHERE created_at <= ${notice.createdAt}
    )
    UPDATE service_notices SET fan_out_cursor = (SELECT id FROM batch ORDER BY id DESC LIMIT 1)
    WHERE id = ${notice.id}
  `.execute(trx);
  return true;
}

export const serviceNoticeFanOutTask: WorkerTask = {
  name: 'service-notice-fan-out',
  intervalMs: SECOND_MS,
  run: ({ db, clock }) => db.transaction().execute((trx) => fanOutBatch(trx, clock.now())),
};
