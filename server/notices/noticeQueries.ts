import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { Notice, noticeQuerySchema } from '../../domain/schemas/notices';
import type { Database } from '../db/database';
import { matchAny, toIsoSql } from '../db/expressions';
import type { Caller } from '../http/api';
import { createNotFoundError } from '../http/apiError';
import { renderNotice, type StoredNotice } from './renderNotice';

const MAX_UNREAD_COUNT = 100;

const SELECT_NOTICES = sql.raw(`
  SELECT notices.id, notices.user_id, content, link_id, top_up_id, is_read,
    ${toIsoSql('notices.created_at')} AS created_at, alias, card_number, unlinked_at,
    title AS operator_title, body AS operator_body
  FROM notices
  LEFT JOIN card_links ON card_links.id = notices.link_id
  LEFT JOIN service_notices ON service_notices.id = notices.service_notice_id
`);

async function selectNotices(db: Database, clauses: RawBuilder<unknown>): Promise<StoredNotice[]> {
  return (await sql<StoredNotice>`${SELECT_NOTICES} ${clauses}`.execute(db)).rows;
}

/** Oldest first. */
export function getStoredNotices(db: Database, ids: string[]): Promise<StoredNotice[]> {
  return selectNotices(db, sql`WHERE notices.id = ${matchAny(ids)} ORDER BY notices.sequence`);
}

/** Newest first. */
export async function listNotices(
  db: Database,
  { userId, language }: Caller,
  query: z.infer<typeof noticeQuerySchema>,
): Promise<Notice[]> {
  const conditions = [sql`notices.user_id = ${userId}`];
  if (query.unread) conditions.push(sql`NOT is_read`);
  if (query.before) {
    conditions.push(sql`
      notices.sequence <
        (SELECT sequence FROM notices WHERE id = ${query.before} AND user_id = ${userId})
    `);
  }
  const notices = await selectNotices(
    db,
    sql`WHERE ${sql.join(conditions, sql` AND `)} ORDER BY notices.sequence DESC LIMIT ${query.limit}`,
  );
  return notices.map((notice) => renderNotice(notice, language));
}

/** Stops at `MAX_UNREAD_COUNT`, so its cost does not grow with the inbox. */
export function selectUnreadCount(userId: string): RawBuilder<number> {
  return sql`(
    SELECT count(*) FROM (
      SELECT FROM notices WHERE user_id = ${userId} AND NOT is_read LIMIT ${sql.lit(MAX_UNREAD_COUNT)}
    ) AS unread
  )`;
}

export async function setNoticeRead(
  db: Database,
  caller: Caller,
  id: string,
  isRead: boolean,
): Promise<Notice> {
  await db
    .updateTable('notices')
    .set({ isRead })
    .where('id', '=', id)
    .where('userId', '=', caller.userId)
    .execute();
  const [notice] = await getStoredNotices(db, [id]);
  if (notice?.userId !== caller.userId) throw createNotFoundError();
  return renderNotice(notice, caller.language);
}

export async function setAllNoticesRead(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('notices')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where((eb) => eb.not('isRead'))
    .execute();
}
