import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database';
import type { PaymentOptions, TopUpRow } from '../db/tables/topUps';
import { generatePaymentId, generateReference } from './identifiers';

export type PassFields = Pick<
  TopUpRow,
  'passProductId' | 'passName' | 'passStartDate' | 'passEndDate'
>;

type RequiredColumn =
  | 'userId'
  | 'linkId'
  | 'cardNumber'
  | 'idempotencyKey'
  | 'requestHash'
  | 'kind'
  | 'channel'
  | 'amountCents';

type NewTopUp = Pick<TopUpRow, RequiredColumn> &
  Partial<PassFields & Pick<TopUpRow, 'renewedPassExpiry' | 'leaseExpiresAt'>> & {
    paymentOptions: PaymentOptions;
  };

/** Call it with the card locked. Returns undefined if the idempotency key is already in use. */
export function insertTopUp(
  trx: Database,
  topUp: NewTopUp,
  now: Date,
): Promise<TopUpRow | undefined> {
  return trx
    .insertInto('topUps')
    .values({
      ...topUp,
      id: randomUUID(),
      reference: generateReference(),
      paymentId: generatePaymentId(),
      paymentOptions: JSON.stringify(topUp.paymentOptions),
      createdAt: now,
      nextAttemptAt: now,
    })
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doNothing())
    .returningAll()
    .executeTakeFirst();
}
