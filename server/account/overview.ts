import type { Overview } from '../../domain/schemas/account';
import type { ServerContext } from '../context';
import { toJsonArray } from '../db/expressions';
import { selectUnreadCount } from '../notices/noticeQueries';
import { selectPaymentMethods } from '../payment-methods/paymentMethods';
import { selectTopUpPage, selectUnfinishedTopUps } from '../topups/topUpQueries';
import { createDeletedAccountError, toUser } from './users';

const RECENT_TOP_UP_COUNT = 4;

/** One query on stored data, so it answers while the card system or the gateway is down. */
export async function getOverview(
  { db, catalog, clock }: ServerContext,
  userId: string,
): Promise<Overview> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .select([
      selectUnreadCount(userId).as('unreadNoticeCount'),
      toJsonArray(selectTopUpPage(userId, { limit: RECENT_TOP_UP_COUNT })).as('recentTopUps'),
      toJsonArray(selectUnfinishedTopUps(userId)).as('unfinishedTopUps'),
      toJsonArray(selectPaymentMethods(userId)).as('paymentMethods'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedAccountError);
  return {
    user: toUser(row),
    config: await catalog.getConfig(),
    serverTime: clock.now().toISOString(),
    unreadNoticeCount: row.unreadNoticeCount,
    recentTopUps: row.recentTopUps,
    unfinishedTopUps: row.unfinishedTopUps,
    paymentMethods: row.paymentMethods,
  };
}
