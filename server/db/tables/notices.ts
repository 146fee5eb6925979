import type { Generated, JSONColumnType } from 'kysely';
import type { NoticeContent } from '../../notices/noticeContent';

interface NoticesTable {
  id: Generated<string>;
  sequence: Generated<number>;
  userId: string;
  eventKey: string | null;
  content: JSONColumnType<NoticeContent>;
  linkId: string | null;
  topUpId: string | null;
  isRead: Generated<boolean>;
  createdAt: Date;
  nextDeliveryAt: Date | null;
}

export interface NoticeTables {
  notices: NoticesTable;
}
