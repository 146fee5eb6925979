import { lockUser } from '../account/users';
import { pauseRulesUsingPaymentMethod } from '../auto-recharge/pauseRules';
import type { Database } from '../db/database';
import { createNotFoundError } from '../http/apiError';
import { enqueueGatewayDeletion } from './gatewayDeletions';
import { setDefaultPaymentMethod } from './paymentMethods';

/** If the method was the default, the remaining one that expires last takes its place. */
export async function removePaymentMethod(
  trx: Database,
  userId: string,
  id: string,
  now: Date,
): Promise<void> {
  await lockUser(trx, userId);
  const ownMethods = trx.selectFrom('paymentMethods').selectAll().where('userId', '=', userId);
  const method = await ownMethods.where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);

  await pauseRulesUsingPaymentMethod(trx, method.id, 'payment_method_removed', now);
  await trx.deleteFrom('paymentMethods').where('id', '=', method.id).execute();
  await enqueueGatewayDeletion(trx, method.gatewayMethodId, now);

  if (!method.isDefault) return;
  const successor = await ownMethods
    .orderBy('expiryYear', 'desc')
    .orderBy('expiryMonth', 'desc')
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  if (successor) await setDefaultPaymentMethod(trx, userId, successor.id);
}
