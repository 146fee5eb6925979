import type { Database } from '../db/database';
import type { CardLinkRow } from '../db/tables/cards';
import { createNotice } from '../notices/createNotice';
import type { NoticeContent } from '../notices/noticeContent';

/** Sends a notice about a card to the account of `link`. */
export function notifyLink(
  db: Database,
  link: Pick<CardLinkRow, 'id' | 'userId'>,
  content: NoticeContent,
  now: Date,
  eventKey?: string,
): Promise<void> {
  return createNotice(db, { userId: link.userId, linkId: link.id, content, eventKey }, now);
}
