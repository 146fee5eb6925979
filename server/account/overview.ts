import type { Overview } from '../../domain/schemas/account';
import type { ServerContext } from '../context';
import { countUnreadNotices } from '../notices/noticeQueries';
import { listPaymentMethods } from '../payment-methods/paymentMethods';
import { listTopUps, listUnfinishedTopUps } from '../topups/topUpQueries';
import { getUser } from './users';

const RECENT_TOP_UP_COUNT = 4;

/** Reads stored data only, so it answers while the card system or the gateway is down. */
export async function getOverview(
  { db, catalog, clock }: ServerContext,
  userId: string,
): Promise<Overview> {
  // In series, so that one request takes one connection of the pool at a time.
  return {
    user: await getUser(db, userId),
    config: await catalog.getConfig(),
    serverTime: clock.now().toISOString(),
    unreadNoticeCount: await countUnreadNotices(db, userId),
    recentTopUps: await listTopUps(db, userId, { limit: RECENT_TOP_UP_COUNT }),
    unfinishedTopUps: await listUnfinishedTopUps(db, userId),
    paymentMethods: await listPaymentMethods(db, userId),
  };
}
