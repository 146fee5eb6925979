import { sql, type RawBuilder } from 'kysely';
import type { PaymentMethod } from '../../domain/schemas/account';
import { lockUser } from '../account/users';
import type { Database } from '../db/database';
import type { SavedMethod } from '../gateways/paymentGateway';
import { createNotFoundError } from '../http/apiError';
import { getReminderDueAt } from './expiryReminders';
import { enqueueGatewayDeletion } from './gatewayDeletions';

/** Oldest first. */
export function selectPaymentMethods(userId: string): RawBuilder<PaymentMethod> {
  return sql`
    SELECT id, brand, last4, expiry_month AS "expiryMonth", expiry_year AS "expiryYear",
      is_default AS "isDefault"
    FROM payment_methods WHERE user_id = ${userId} ORDER BY sequence
  `;
}

export async function listPaymentMethods(db: Database, userId: string): Promise<PaymentMethod[]> {
  return (await selectPaymentMethods(userId).execute(db)).rows;
}

/**
 * Idempotent. The first method of an account becomes its default. `userId` is null when the
 * account was deleted during the payment; the method is then deleted at the gateway.
 */
export async function storePaymentMethod(
  trx: Database,
  userId: string | null,
  method: SavedMethod,
  now: Date,
): Promise<void> {
  const { gatewayMethodId, brand, last4, expiryMonth, expiryYear } = method;
  if (userId === null || !(await lockUser(trx, userId))) {
    return enqueueGatewayDeletion(trx, gatewayMethodId, now);
  }

  // The gateway reuses the id when a bank card is saved again before its deletion has run.
  await trx
    .deleteFrom('gatewayMethodDeletions')
    .where('gatewayMethodId', '=', gatewayMethodId)
    .execute();
  const isDefault = (await listPaymentMethods(trx, userId)).length === 0;
  const details = {
    brand,
    last4,
    expiryMonth,
    expiryYear,
    reminderDueAt: getReminderDueAt(method),
  };
  await trx
    .insertInto('paymentMethods')
    .values({ ...details, userId, gatewayMethodId, isDefault, createdAt: now })
    .onConflict((conflict) => conflict.columns(['userId', 'gatewayMethodId']).doUpdateSet(details))
    .execute();
}

export async function setDefaultPaymentMethod(
  trx: Database,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  await lockUser(trx, userId);
  // Two statements, because PostgreSQL checks the unique index after each row.
  await trx
    .updateTable('paymentMethods')
    .set({ isDefault: false })
    .where('userId', '=', userId)
    .execute();
  await trx
    .updateTable('paymentMethods')
    .set({ isDefault: true })
    .where('userId', '=', userId)
    .where('id', '=', paymentMethodId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
