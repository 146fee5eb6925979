import pMap from 'p-map';
import { claimDueRows } from '../claimDueRows';
import type { ServerContext, WorkerTask } from '../context';
import type { Database } from '../db/database';
import { SECOND_MS } from '../time';

const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Call it in the transaction that removes the method. The worker retries until it succeeds. */
export async function enqueueGatewayDeletion(
  db: Database,
  gatewayMethodId: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('gatewayMethodDeletions')
    .values({ gatewayMethodId, createdAt: now, nextAttemptAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function deleteAtGateway(context: ServerContext, gatewayMethodId: string): Promise<void> {
  try {
    await context.paymentGateway.deleteSavedMethod(gatewayMethodId);
    await context.db
      .deleteFrom('gatewayMethodDeletions')
      .where('gatewayMethodId', '=', gatewayMethodId)
      .execute();
  } catch (error) {
    context.logger.warn({ err: error }, 'saved method deletion failed');
  }
}

export const gatewayDeletionTask: WorkerTask = {
  name: 'gateway-method-deletions',
  intervalMs: 5 * SECOND_MS,
  async run(context) {
    const deletions = await claimDueRows(context.db, context.clock.now(), {
      table: 'gatewayMethodDeletions',
      keyColumn: 'gatewayMethodId',
      dueColumn: 'nextAttemptAt',
      limit: context.settings.workerConcurrency,
      minDelayMs: MIN_RETRY_DELAY_MS,
    });
    await pMap(deletions, ({ gatewayMethodId }) => deleteAtGateway(context, gatewayMethodId));
    return deletions.length > 0;
  },
};
