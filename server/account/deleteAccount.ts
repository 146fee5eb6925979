import { hashEmail } from '../auth/signInCodes';
import { releaseAccountCards } from '../cards/releaseAccount';
import type { ServerContext } from '../context';
import { enqueueGatewayDeletion } from '../payment-methods/gatewayDeletions';

/** Erases the account in one transaction. Only its top-ups remain, as detached fiscal records. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction().execute(async (trx) => {
    await releaseAccountCards(trx, userId, now);

    const methods = await trx
      .selectFrom('paymentMethods')
      .select('gatewayMethodId')
      .where('userId', '=', userId)
      .execute();
    for (const method of methods) await enqueueGatewayDeletion(trx, method.gatewayMethodId, now);

    // Foreign keys cascade to sessions, passkeys, payment methods, links, rules and notices.
    const user = await trx
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirst();
    if (!user) return;
    await trx
      .deleteFrom('signInCodes')
      .where('emailHash', '=', hashEmail(context, user.email))
      .execute();
  });
}
