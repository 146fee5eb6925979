import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { NoticeContent } from './noticeContent';

export interface NewNotice {
  userId: string;
  content: NoticeContent;
  /** Identifies the event: an account gets at most one notice for each key. */
  eventKey?: string;
  linkId?: string | null;
  topUpId?: string;
}

/** Call it in the transaction of the event, so that the event and its notice commit together. */
export async function createNotice(db: Database, notice: NewNotice, now: Date): Promise<void> {
  await db
    .insertInto('notices')
    .values({
      userId: notice.userId,
      content: JSON.stringify(notice.content),
      eventKey: notice.eventKey ?? null,
      linkId: notice.linkId ?? null,
      topUpId: notice.topUpId ?? null,
      createdAt: now,
      nextDeliveryAt: now,
      nextPushAt: sql`(
        SELECT ${now}::timestamptz FROM users WHERE id = ${notice.userId} AND push_token IS NOT NULL
      )`,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
