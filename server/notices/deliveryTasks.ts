import { sql } from 'kysely';
import pMap from 'p-map';
import { claimDueRows } from '../claimDueRows';
import type { ServerContext, WorkerTask } from '../context';
import { matchAny } from '../db/expressions';
import type { UserRow } from '../db/tables/accounts';
import { DAY_MS, SECOND_MS } from '../time';
import { MAIL_CHANNEL, PUSH_CHANNEL, type DeliveryChannel } from './deliveryChannels';
import { getStoredNotices } from './noticeQueries';
import { renderNotice, type StoredNotice } from './renderNotice';

/** Low, so that a batch whose sends all time out still ends before a shutdown stops waiting. */
const SERIAL_SENDS_PER_BATCH = 2;
/** Also the lease of a claimed batch, so it exceeds `SERIAL_SENDS_PER_BATCH` send timeouts. */
const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;
const RETRY_PERIOD_MS = 3 * DAY_MS;

type Audience = 'personal' | 'broadcast';

/** Returns whether the notice needs no further attempt on `channel`. */
async function deliverNotice(
  context: ServerContext,
  channel: DeliveryChannel,
  storedNotice: StoredNotice,
  recipient: UserRow,
): Promise<boolean> {
  try {
    const notice = renderNotice(storedNotice, recipient.language);
    const isEnabled =
      notice.type === 'auto_recharge' ? recipient.notifyAutoRecharge : recipient.notifyService;
    if (isEnabled) await channel.sendNotice(context, recipient, notice);
    return true;
  } catch (error) {
    const ageMs = context.clock.now().getTime() - Date.parse(storedNotice.createdAt);
    const isLastAttempt = ageMs >= RETRY_PERIOD_MS;
    context.logger.warn(
      { reason: String(error), noticeId: storedNotice.id, channel: channel.name, isLastAttempt },
      'notice delivery failed',
    );
    return isLastAttempt;
  }
}

async function deliverBatch(
  context: ServerContext,
  channel: DeliveryChannel,
  audience: Audience,
): Promise<boolean> {
  const { db, clock } = context;
  const claimedRows = await claimDueRows(db, clock.now(), {
    table: 'notices',
    keyColumn: 'id',
    dueColumn: channel.dueColumn,
    filter:
      audience === 'personal' ? sql`service_notice_id IS NULL` : sql`service_notice_id IS NOT NULL`,
    limit: channel.concurrency * SERIAL_SENDS_PER_BATCH,
    minDelayMs: MIN_RETRY_DELAY_MS,
  });
  if (claimedRows.length === 0) return false;

  const notices = await getStoredNotices(
    db,
    claimedRows.map(({ id }) => id),
  );
  const users = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', matchAny(notices.map(({ userId }) => userId)))
    .execute();
  const usersById = new Map(users.map((user) => [user.id, user]));

  const outcomes = await pMap(
    notices,
    async (notice) => {
      const recipient = usersById.get(notice.userId);
      if (!recipient || !(await deliverNotice(context, channel, notice, recipient))) return false;
      // Recorded after each send, so that a crash repeats only the sends in progress.
      await db
        .updateTable('notices')
        .set(channel.dueColumn, null)
        .where('id', '=', notice.id)
        .execute();
      return true;
    },
    { concurrency: channel.concurrency },
  );
  // When a whole batch fails the channel is down, and reporting no work makes the worker wait.
  return outcomes.includes(true);
}

function createDeliveryTask(channel: DeliveryChannel, audience: Audience): WorkerTask {
  return {
    name: `${audience}-notice-${channel.name}`,
    intervalMs: SECOND_MS,
    run: (context) => deliverBatch(context, channel, audience),
  };
}

/** Separate queues, so that neither an outage nor a broadcast delays the other deliveries. */
export const NOTICE_DELIVERY_TASKS: WorkerTask[] = [
  createDeliveryTask(PUSH_CHANNEL, 'personal'),
  createDeliveryTask(MAIL_CHANNEL, 'personal'),
  createDeliveryTask(PUSH_CHANNEL, 'broadcast'),
  createDeliveryTask(MAIL_CHANNEL, 'broadcast'),
];
