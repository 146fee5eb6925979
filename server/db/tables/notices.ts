import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { NoticeContent } from '../../notices/noticeContent';

/** A message from the operator to all riders. Its text is stored once. */
interface ServiceNoticesTable {
  id: Generated<number>;
  /** The id that the operator gave the message. */
  operatorId: string;
  title: string;
  body: string;
  createdAt: Date;
  /** The highest user id that has the notice. null when all users have it. */
  fanOutCursor: Generated<string | null>;
}

interface NoticesTable {
  id: Generated<string>;
  sequence: Generated<number>;
  userId: string;
  eventKey: string | null;
  content: JSONColumnType<NoticeContent>;
  linkId: string | null;
  topUpId: string | null;
  serviceNoticeId: number | null;
  isRead: Generated<boolean>;
  createdAt: Date;
  /** The next attempt to mail the notice. null when none remains. */
  nextDeliveryAt: Date | null;
  /** The next attempt to push the notice. null when none remains. */
  nextPushAt: Date | null;
}

export interface NoticeTables {
  serviceNotices: ServiceNoticesTable;
  notices: NoticesTable;
}

export type NoticeRow = Selectable<NoticesTable>;
